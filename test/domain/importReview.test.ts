import type { ImportRow } from '../../src/api/types';
import {
  createInitialSelection,
  describeImportLosses,
  groupImportRows,
  planImport,
} from '../../src/domain/importReview';
import { buildCarrier } from '../support/builders';
import { buildImportRow } from '../support/evidence';

const carrier = buildCarrier();

function planRows(
  rows: ImportRow[],
  selection = createInitialSelection(rows),
  savedIds = new Set<string>(),
) {
  return planImport(groupImportRows(rows, savedIds), selection, savedIds);
}

describe('an import', () => {
  const duplicateRows = [
    buildImportRow(1, 'matched', [carrier], { note: 'North site' }),
    buildImportRow(2, 'matched', [carrier], { note: 'South site' }),
  ];

  it('saves a repeated carrier once, with the notes of all its rows', () => {
    expect(planRows(duplicateRows)).toMatchObject({
      entries: [{ carrier, note: 'North site; South site' }],
      omittedRowNumbers: [],
    });
  });

  it('omits a duplicate together with its unticked first row', () => {
    const selection = { ...createInitialSelection(duplicateRows), 1: [] };

    expect(planRows(duplicateRows, selection)).toMatchObject({
      entries: [],
      omittedRowNumbers: [1, 2],
    });
  });

  it('counts a saved carrier neither as new nor as omitted', () => {
    expect(planRows(duplicateRows, undefined, new Set([carrier.id]))).toMatchObject({
      newCarrierCount: 0,
      omittedRowNumbers: [],
    });
  });

  it('reports notes that exceed 200 characters only when joined', () => {
    const rows = ['a', 'b'].map((letter, index) =>
      buildImportRow(index + 1, 'matched', [carrier], { note: letter.repeat(150) }),
    );

    expect(describeImportLosses(planRows(rows))).toBe(
      '1 note will be cut to 200 characters: row 1.',
    );
  });

  it('abbreviates a long list of omitted rows', () => {
    const rows = Array.from({ length: 20 }, (_, index) =>
      buildImportRow(index + 1, 'not_found', []),
    );

    expect(describeImportLosses(planRows(rows))).toBe(
      '20 rows won’t be saved: rows 1, 2, 3, 4, 5, 6, 7, 8 and 12 more.',
    );
  });
});
