import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addCalendarDays, getToday } from '../../src/clock.ts';
import { ingestSource } from '../../src/ingest/ingestSource.ts';
import { NATIONS } from '../../src/ingest/schemas.ts';
import type { Nation, SourceId } from '../../src/ingest/schemas.ts';
import type { Services } from '../../src/services.ts';
import { buildCompaniesFile } from '../fixtures/companies.ts';
import { buildEnforcementFile, buildRegisterFile } from '../fixtures/sourceFiles.ts';
import { HISTORY_DAY_COUNT } from '../fixtures/types.ts';
import type { Fixtures } from '../fixtures/types.ts';
import { recordFixtureFile } from './seedState.ts';

/** The nations that do not publish daily. Their latest files are three and four days old. */
const PUBLICATION_DAYS: Partial<Record<Nation, number[]>> = {
  WAL: [-30, -27, -23, -20, -17, -13, -10, -6, -3],
  NI: [-30, -25, -20, -14, -9, -4],
};

function buildFiles(
  { firms, actions }: Fixtures,
  today: string,
  day: number,
): Map<SourceId, string> {
  const files = new Map<SourceId, string>();
  for (const nation of NATIONS) {
    const isPublicationDay = PUBLICATION_DAYS[nation]?.includes(day) ?? true;
    if (isPublicationDay) files.set(nation, buildRegisterFile(firms, nation, today, day));
  }
  if (day === -HISTORY_DAY_COUNT || day === 0) {
    files.set('enforcement', buildEnforcementFile(actions, today, day));
  }
  if (day === 0) files.set('companies', buildCompaniesFile(firms, today));
  return files;
}

/** Ingests each day's files, which also stores its statistics, with the clock set to that day. */
export async function loadHistory(services: Services, fixtures: Fixtures): Promise<void> {
  const today = getToday(services.clock);
  const directory = await mkdtemp(path.join(tmpdir(), 'kerbcheck-seed-'));
  try {
    for (let day = -HISTORY_DAY_COUNT; day <= 0; day += 1) {
      const sourceDate = addCalendarDays(today, day);
      const now = day === 0 ? services.clock.now() : new Date(`${sourceDate}T05:00:00Z`);
      const dayServices = { ...services, clock: { now: () => now } };
      for (const [source, content] of buildFiles(fixtures, today, day)) {
        const filePath = path.join(directory, `${source}.csv`);
        await writeFile(filePath, content);
        await recordFixtureFile(services.pool, createHash('sha256').update(content).digest('hex'));
        const report = await ingestSource(dayServices, { source, filePath, sourceDate });
        const error = report.outcome === 'rejected' ? report.message : report.invalidRowMessages[0];
        if (error) throw new Error(`Invalid ${source} fixture for ${sourceDate}: ${error}`);
      }
    }
  } finally {
    await rm(directory, { recursive: true });
  }
}
