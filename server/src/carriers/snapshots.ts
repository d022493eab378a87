import { randomUUID } from 'node:crypto';
import { formatLondonDate, getToday } from '../clock.ts';
import { findStoredLookups, lookUpCompany } from '../companies/companyLookup.ts';
import { runInTransaction } from '../database/pool.ts';
import { findMatchedActions } from '../enforcement/enforcementQueries.ts';
import { isOrganisationName } from '../enforcement/organisationNames.ts';
import type { EnforcementAction } from '../enforcement/schemas.ts';
import { findLoadedSources, getRegisterDates } from '../ingest/loadedSources.ts';
import type { LoadedSources } from '../ingest/loadedSources.ts';
import type { Services } from '../services.ts';
import { findCarriers } from './carrierQueries.ts';
import { findRegisterChanges, findSuccessors } from './historyQueries.ts';
import type { Carrier, CheckSnapshot } from './schemas.ts';

type EnforcementLookup = Pick<
  CheckSnapshot,
  'enforcementLookupStatus' | 'enforcement' | 'enforcementSourceDate'
>;

function buildEnforcementLookup(
  { businessType, name }: Carrier,
  actions: EnforcementAction[],
  sources: LoadedSources,
): EnforcementLookup {
  if (!sources.enforcement) {
    return { enforcementLookupStatus: 'not_loaded', enforcement: [], enforcementSourceDate: null };
  }
  // Without a corporate name only the company number can match, so finding nothing proves nothing.
  const isSearched =
    actions.length > 0 || (businessType !== 'sole_trader' && isOrganisationName(name));
  return {
    enforcementLookupStatus: isSearched ? 'searched' : 'not_applicable',
    enforcement: actions,
    enforcementSourceDate: sources.enforcement.sourceDate,
  };
}

/** Omits unknown ids. The number of queries does not depend on the length of `carrierIds`. */
function assembleSnapshots(
  { pool, clock }: Services,
  carrierIds: string[],
  findLookups: typeof findStoredLookups,
): Promise<CheckSnapshot[]> {
  const takenAt = clock.now();
  const today = formatLondonDate(takenAt);
  return runInTransaction(pool, async (client) => {
    // A snapshot is evidence, so an ingest must not commit between its facts and its source dates.
    await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
    const sources = await findLoadedSources(client);
    const carriers = await findCarriers(client, carrierIds, today);
    const lookups = await findLookups(client, carriers);
    const actions = await findMatchedActions(client, carrierIds);
    const changes = await findRegisterChanges(client, carrierIds);
    const successors = await findSuccessors(client, carriers, today);
    const registerDates = getRegisterDates(sources);

    return carriers.map((carrier) => {
      const lookup = lookups.get(carrier.id);
      const source = sources[carrier.nation];
      if (!lookup || !source) throw new Error(`No company lookup or source for ${carrier.id}`);
      return {
        id: randomUUID(),
        carrierId: carrier.id,
        takenAt: takenAt.toISOString(),
        carrier,
        ...lookup,
        ...buildEnforcementLookup(carrier, actions.get(carrier.id) ?? [], sources),
        ...registerDates,
        history: { observedSince: source.firstSourceDate, changes: changes.get(carrier.id) ?? [] },
        successor: successors.get(carrier.id) ?? null,
      };
    });
  });
}

/** Asks Companies House if the stored status is too old. Undefined if `carrierId` is unknown. */
export async function takeLiveSnapshot(
  services: Services,
  carrierId: string,
): Promise<CheckSnapshot | undefined> {
  const [carrier] = await findCarriers(services.pool, [carrierId], getToday(services.clock));
  if (!carrier) return undefined;
  // First, because it stores the company number and incorporation date that the other reads use.
  const lookups = new Map([[carrierId, await lookUpCompany(services, carrier)]]);
  const [snapshot] = await assembleSnapshots(services, [carrierId], () => Promise.resolve(lookups));
  return snapshot;
}

/** Uses stored company statuses only, so it makes no network request. */
export function takeStoredSnapshots(
  services: Services,
  carrierIds: string[],
): Promise<CheckSnapshot[]> {
  return assembleSnapshots(services, carrierIds, findStoredLookups);
}
