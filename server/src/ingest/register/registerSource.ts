import { refreshEnforcementLinks } from '../../enforcement/links.ts';
import {
  COMPLETE_COMPANY_NAME,
  COMPLETE_COMPANY_NUMBER,
  COMPLETE_DATE,
} from '../incompleteValues.ts';
import type { Nation } from '../schemas.ts';
import type { SourceDefinition } from '../sourceDefinition.ts';
import { applyDifference, applyFirstLoad } from './applyRegister.ts';
import { removeConflictingRows } from './registerChecks.ts';
import {
  listInvalidRowKeys,
  parseRegisterRow,
  REGISTER_ALIASES,
  REGISTER_COLUMNS,
} from './registerRow.ts';
import type { RegisterColumn, RegisterField } from './registerRow.ts';

export function createRegisterSource(
  nation: Nation,
): SourceDefinition<RegisterField, RegisterColumn> {
  return {
    aliases: REGISTER_ALIASES,
    requiredFields: ['regNumber', 'name', 'expiryDate'],
    maxBytes: 2 * 1024 ** 3,
    completeForms: {
      regNumber: null,
      name: COMPLETE_COMPANY_NAME,
      tradingName: COMPLETE_COMPANY_NAME,
      expiryDate: COMPLETE_DATE,
      companyNumber: COMPLETE_COMPANY_NUMBER,
    },
    stagingColumns: REGISTER_COLUMNS,
    createRowParser: (context) => (row) => parseRegisterRow(nation, row, context),
    listInvalidRowKeys: (row, cells) => listInvalidRowKeys(nation, row, cells),
    removeConflictingRows,
    applyStaging: async (context, invalidRowKeys) => {
      const counts =
        context.previousSourceDate === null
          ? await applyFirstLoad(context, nation)
          : await applyDifference(context, nation, invalidRowKeys);
      await refreshEnforcementLinks(context.database);
      return counts;
    },
  };
}
