import { findCarriers } from '../../src/carriers/carrierQueries.ts';
import { getToday } from '../../src/clock.ts';
import { lookUpCompany } from '../../src/companies/companyLookup.ts';
import type { Services } from '../../src/services.ts';

export const COMPANY = {
  companyNumber: '01234567',
  name: 'Harlow Vale Skips Limited',
  postcode: 'LS10 2RU',
};

export const CARRIER_ID = 'ENG-CBDU1';
export const ROW_WITHOUT_NUMBER = {
  regNumber: 'CBDU1',
  name: 'Harlow Vale Skips Ltd',
  postcode: 'LS10 2RU',
  businessType: 'company',
} as const;
export const ROW_WITH_NUMBER = { ...ROW_WITHOUT_NUMBER, companyNumber: '01234567' };

export async function getCarrier({ pool, clock }: Services, carrierId = CARRIER_ID) {
  const [carrier] = await findCarriers(pool, [carrierId], getToday(clock));
  if (!carrier) throw new Error(`No carrier has id ${carrierId}`);
  return carrier;
}

export async function lookUpCarrier(services: Services) {
  return lookUpCompany(services, await getCarrier(services));
}
