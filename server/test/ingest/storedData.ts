import type { Pool } from 'pg';
import { findCarriers } from '../../src/carriers/carrierQueries.ts';
import type { RegisterRow } from '../support/registers.ts';
import { TODAY } from '../support/testServer.ts';

/** Returns `rowCount` default rows, the first of which take `overrides`. */
export function buildRows(rowCount: number, ...overrides: RegisterRow[]) {
  return Array.from({ length: rowCount }, (_row, index) => overrides[index] ?? {});
}

export async function findCarrier(pool: Pool, carrierId = 'ENG-CBDU90001') {
  return (await findCarriers(pool, [carrierId], TODAY))[0];
}

/** `xmin` identifies the transaction that wrote a row, so a rewrite with equal values shows. */
export async function dumpRegister(pool: Pool) {
  const carriers = await pool.query('SELECT xmin::text, * FROM carriers ORDER BY id');
  const changes = await pool.query('SELECT * FROM carrier_changes ORDER BY id');
  const sources = await pool.query('SELECT source, source_date FROM sources ORDER BY source');
  return { carriers: carriers.rows, changes: changes.rows, sources: sources.rows };
}

export async function listRunOutcomes(pool: Pool) {
  const { rows } = await pool.query('SELECT outcome FROM ingest_runs ORDER BY id');
  return rows.map((run) => run.outcome);
}
