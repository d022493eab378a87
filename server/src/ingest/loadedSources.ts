import type { Queryable } from '../database/pool.ts';
import { NATIONS } from './schemas.ts';
import type { Nation, RegisterDates, SourceDate, SourceId } from './schemas.ts';

interface LoadedSource {
  sourceDate: SourceDate;
  firstSourceDate: string;
}

/** A source that was never loaded is absent. */
export type LoadedSources = Partial<Record<SourceId, LoadedSource>>;

export async function findLoadedSources(database: Queryable): Promise<LoadedSources> {
  const { rows } = await database.query<SourceDate & { source: SourceId; firstDate: string }>({
    name: 'find_loaded_sources',
    text: `SELECT source, source_date AS date, source_date_kind AS kind,
             first_source_date AS "firstDate"
           FROM sources`,
  });
  return Object.fromEntries(
    rows.map(({ source, date, kind, firstDate }) => [
      source,
      { sourceDate: { date, kind }, firstSourceDate: firstDate },
    ]),
  );
}

export function getRegisterDates(
  sources: LoadedSources,
  nations: readonly Nation[] = NATIONS,
): RegisterDates {
  const dates: RegisterDates = { sourceDates: {}, sourceDateKinds: {} };
  for (const nation of nations) {
    const sourceDate = sources[nation]?.sourceDate;
    if (!sourceDate) continue;
    dates.sourceDates[nation] = sourceDate.date;
    dates.sourceDateKinds[nation] = sourceDate.kind;
  }
  return dates;
}
