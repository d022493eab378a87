import type supertest from 'supertest';
import { getCarrierOperation } from '../../src/carriers/schemas.ts';

/** Returns the response of GET /carriers/:id, validated against the contract. */
export async function getSnapshot(api: supertest.Agent, carrierId: string) {
  const { body } = await api.get(`/carriers/${carrierId}`).expect(200);
  return getCarrierOperation.response.parse(body);
}
