import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addCalendarDays, getToday } from '../../src/clock.ts';
import { ingestSource } from '../../src/ingest/ingestSource.ts';
import { computeChecksum } from '../../src/ingest/loadFile.ts';
import { NATIONS } from '../../src/ingest/schemas.ts';
import type { Nation, SourceId } from '../../src/ingest/schemas.ts';
import type { Services } from '../../src/services.ts';
import { buildCompaniesFile } from '../fixtures/companies.ts';
import { buildEnforcementFile, buildRegisterFile } from '../fixtures/sourceFiles.ts';
import { HISTORY_DAY_COUNT } from '../fixtures/types.ts';
import type { Fixtures } from '../fixtures/types.ts';
import { recordFixtureFile } from './seedState.ts';

/** The days of each nation's files. England publishes daily. */
const PUBLICATION_DAYS: Partial<Record<Nation, number[]>> = {
  SCO: [-30, -26, -22, -18, -15, -11, -7, -2, 0],
  WAL: [-30, -27, -23, -20, -17, -13, -10, -6, -3],
  NI: [-30, -25, -20, -14, -9, -4],
};

/** Ingests `content` as the file that `source` published on the clock's date. */
async function ingestFixture(services: Services, source: SourceId, content: string): Promise<void> {
  const sourceDate = getToday(services.clock);
  const directory = await mkdtemp(join(tmpdir(), 'kerbcheck-seed-'));
  try {
    const filePath = join(directory, `${source}.csv`);
    await writeFile(filePath, content);
    await recordFixtureFile(services.pool, await computeChecksum(filePath));
    const report = await ingestSource(services, { source, filePath, sourceDate });
    const error = report.outcome === 'rejected' ? report.message : report.invalidRowMessages[0];
    if (error) throw new Error(`Invalid ${source} fixture for ${sourceDate}: ${error}`);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Ingests each day's files, which also stores its statistics, with the clock set to that day. */
export async function loadHistory(services: Services, { firms, actions }: Fixtures): Promise<void> {
  const today = getToday(services.clock);
  for (let day = -HISTORY_DAY_COUNT; day <= 0; day += 1) {
    const now = day < 0 ? new Date(`${addCalendarDays(today, day)}T05:00Z`) : services.clock.now();
    const dayServices = { ...services, clock: { now: () => now } };
    const nations = NATIONS.filter((nation) => PUBLICATION_DAYS[nation]?.includes(day) ?? true);
    await Promise.all(
      nations.map((nation) =>
        ingestFixture(dayServices, nation, buildRegisterFile(firms, nation, today, day)),
      ),
    );
    if (day === -HISTORY_DAY_COUNT || day === 0) {
      await ingestFixture(dayServices, 'enforcement', buildEnforcementFile(actions, today, day));
    }
  }
  await ingestFixture(services, 'companies', buildCompaniesFile(firms, today));
}
