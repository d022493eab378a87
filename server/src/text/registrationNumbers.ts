import type { Nation } from '../ingest/schemas.ts';

/** Returns the letters and digits of a registration number, in upper case. */
export function buildNumberKey(regNumber: string): string {
  return regNumber.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export function buildCarrierId(nation: Nation, regNumber: string): string {
  return `${nation}-${buildNumberKey(regNumber)}`;
}

/** Returns the digits of a registration number. Leading zeros are significant. */
export function extractNumberDigits(regNumber: string): string {
  return regNumber.replace(/\D/g, '');
}
