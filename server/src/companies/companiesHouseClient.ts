import type { Services } from '../services.ts';

export type CompaniesHouseClient = object;

export function createCompaniesHouseClient(
  _services: Pick<Services, 'config' | 'clock' | 'logger'>,
): CompaniesHouseClient {
  return {};
}
