import Papa from 'papaparse';
import type { Services } from '../../src/services.ts';
import { ingestContent } from '../support/registers.ts';

const DEFAULT_ROW = {
  CompanyName: 'HARLOW VALE SKIPS LIMITED',
  CompanyNumber: '01234567',
  'RegAddress.PostCode': 'LS10 2RU',
  CompanyStatus: 'Active',
  IncorporationDate: '02/04/2012',
  'Accounts.NextDueDate': '31/12/2027',
  'Returns.NextDueDate': '30/04/2016',
  'PreviousName_1.CompanyName': '',
  ConfStmtNextDueDate: '16/04/2027',
};

/** Ingests a bulk file. As in the real one, header names can start with a space. */
export function loadBulkFile(
  services: Services,
  rows: Partial<typeof DEFAULT_ROW>[],
  sourceDate?: string,
) {
  const header = Object.keys(DEFAULT_ROW).join(', ');
  const records = rows.map((row) => Object.values({ ...DEFAULT_ROW, ...row }));
  const content = `${header}\r\n${Papa.unparse(records, { quotes: true })}\r\n`;
  return ingestContent(services, content, { source: 'companies', sourceDate });
}
