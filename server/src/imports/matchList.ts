import { findCarriers } from '../carriers/carrierQueries.ts';
import type { Carrier } from '../carriers/schemas.ts';
import type { Queryable } from '../database/pool.ts';
import { parseNumberQuery, parseUnlistedNumber } from '../search/numberQuery.ts';
import { searchNumbers } from '../search/numberSearch.ts';
import { decideByName, decideByNumber } from './decideMatch.ts';
import { findNameCandidates } from './nameCandidates.ts';
import type { ImportRow } from './schemas.ts';

export type ListRow = Pick<ImportRow, 'rowNumber' | 'input'>;

/** Replaces each row's ids with the carriers, in one query. */
async function loadCarrierLists(
  database: Queryable,
  rows: ListRow[],
  idLists: string[][],
  today: string,
): Promise<Map<ListRow, Carrier[]>> {
  const carriers = await findCarriers(database, [...new Set(idLists.flat())], today);
  const carriersById = new Map(carriers.map((carrier) => [carrier.id, carrier]));
  return new Map(
    rows.map((row, index) => [
      row,
      idLists[index]?.flatMap((id) => carriersById.get(id) ?? []) ?? [],
    ]),
  );
}

async function findHolders(
  database: Queryable,
  rows: ListRow[],
  today: string,
): Promise<Map<ListRow, Carrier[]>> {
  const numberedRows = rows.flatMap((row) => {
    const text = row.input.regNumber ?? '';
    const query = parseNumberQuery(text) ?? parseUnlistedNumber(text);
    return query ? [{ row, query }] : [];
  });
  const queries = numberedRows.map(({ query }) => query);
  const idLists = await searchNumbers(database, queries, null);
  return loadCarrierLists(
    database,
    numberedRows.map(({ row }) => row),
    idLists,
    today,
  );
}

/** Matches every row, in a number of queries that does not depend on the number of rows. */
export async function matchList(
  database: Queryable,
  rows: ListRow[],
  today: string,
): Promise<ImportRow[]> {
  const holdersByRow = await findHolders(database, rows, today);
  const numberDecisions = new Map(
    rows.map((row) => [row, decideByNumber(row.input, holdersByRow.get(row) ?? [])]),
  );

  const undecidedRows = rows.filter((row) => !numberDecisions.get(row));
  const idLists = await findNameCandidates(
    database,
    undecidedRows.map((row) => row.input),
  );
  const namedCarriersByRow = await loadCarrierLists(database, undecidedRows, idLists, today);

  return rows.map((row) => ({
    ...row,
    ...(numberDecisions.get(row) ??
      decideByName(row.input, holdersByRow.get(row) ?? [], namedCarriersByRow.get(row) ?? [])),
  }));
}
