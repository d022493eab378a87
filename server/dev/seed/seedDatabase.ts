import { subMinutes } from 'date-fns';
import { findCarriers } from '../../src/carriers/carrierQueries.ts';
import { recordCheck } from '../../src/checks/recentChecks.ts';
import { getToday } from '../../src/clock.ts';
import { lookUpCompany } from '../../src/companies/companyLookup.ts';
import { runExclusively } from '../../src/database/runExclusively.ts';
import type { Services } from '../../src/services.ts';
import { buildCarrierId } from '../../src/text/registrationNumbers.ts';
import { NAMED_FIRMS } from '../fixtures/namedCases.ts';
import type { FixtureFirm, Fixtures } from '../fixtures/types.ts';
import { loadHistory } from './loadHistory.ts';
import { deleteFixtures, findSeedState, recordCompletedSeed } from './seedState.ts';

export type SeedOutcome = 'seeded' | 'up_to_date' | 'has_other_data';

/** Latest first. */
const RECENTLY_CHECKED_FIRMS = [
  NAMED_FIRMS.scottish,
  NAMED_FIRMS.northernIrish,
  NAMED_FIRMS.dissolvedCompany,
  NAMED_FIRMS.recentNotice,
];
const MINUTES_BETWEEN_CHECKS = 7;

function getCarrierId({ nation, regNumber }: FixtureFirm): string {
  return buildCarrierId(nation, regNumber);
}

/** Stores what the worker's cross-check would find for the companies that the bulk file omits. */
async function lookUpRemainingCompanies(services: Services, firms: FixtureFirm[]): Promise<void> {
  const carrierIds = firms
    .filter(({ businessType }) => businessType === 'company')
    .filter(({ company }) => !company || company.status === 'dissolved')
    .map(getCarrierId);
  for (const carrier of await findCarriers(services.pool, carrierIds, getToday(services.clock))) {
    await lookUpCompany(services, carrier);
  }
}

async function recordRecentChecks({ pool, clock }: Services): Promise<void> {
  for (const [index, firm] of RECENTLY_CHECKED_FIRMS.entries()) {
    const checkedAt = subMinutes(clock.now(), (index + 1) * MINUTES_BETWEEN_CHECKS);
    await recordCheck({ pool, clock: { now: () => checkedAt } }, getCarrierId(firm));
  }
}

/** Loads `fixtures`, replacing those of an earlier day, unless other register data is loaded. */
export function seedDatabase(services: Services, fixtures: Fixtures): Promise<SeedOutcome> {
  const { pool, clock } = services;
  const today = getToday(clock);
  return runExclusively(pool, 'dev_seed', async () => {
    const { hasOtherData, seedDate } = await findSeedState(pool);
    if (hasOtherData) return 'has_other_data';
    if (seedDate === today) return 'up_to_date';

    await deleteFixtures(pool);
    await loadHistory(services, fixtures);
    await lookUpRemainingCompanies(services, fixtures.firms);
    await recordRecentChecks(services);
    await recordCompletedSeed(pool, today);
    return 'seeded';
  });
}
