import type { CompanyStatus } from './schemas.ts';

/** What the API's profile and a row of the bulk file both say about a company. */
export type CompanyRecord = Omit<CompanyStatus, 'nameDiffers' | 'overdueFilings' | 'fetchedAt'>;

/** Companies House names can hold double spaces. */
export function normaliseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
