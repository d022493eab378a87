const COMPANY_NUMBER_LENGTH = 8;

/** Returns the 8-character form, with zeros after any prefix, or null if `text` is not a number. */
export function parseCompanyNumber(text: string): string | null {
  const match = /^([A-Z]{0,2})(\d+[A-Z]{0,3})$/.exec(text.replace(/\s/g, '').toUpperCase());
  if (!match) return null;
  const [companyNumber, prefix = '', serial = ''] = match;
  if (companyNumber.length > COMPANY_NUMBER_LENGTH || !/[1-9]/.test(serial)) return null;
  return prefix + serial.padStart(COMPANY_NUMBER_LENGTH - prefix.length, '0');
}
