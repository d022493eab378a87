import pLimit from 'p-limit';
import { getToday } from '../clock.ts';
import { defineRoute } from '../http/route.ts';
import type { Route } from '../http/route.ts';
import { findLoadedSources, getRegisterDates } from '../ingest/loadedSources.ts';
import type { Services } from '../services.ts';
import { matchList } from './matchList.ts';
import { readList } from './readList.ts';
import { matchImportOperation } from './schemas.ts';

export function createImportRoutes({ pool, clock }: Services): Route[] {
  // A workbook takes about ten times its expanded size in memory, and parsing is CPU-bound anyway.
  const runSerially = pLimit(1);
  return [
    defineRoute(matchImportOperation, async ({ body }) => {
      const listRows = await runSerially(readList, body);
      const registerDates = getRegisterDates(await findLoadedSources(pool));
      return { rows: await matchList(pool, listRows, getToday(clock)), ...registerDates };
    }),
  ];
}
