import { subMilliseconds } from 'date-fns';
import { findCarriers } from '../carriers/carrierQueries.ts';
import type { Carrier } from '../carriers/schemas.ts';
import { getToday } from '../clock.ts';
import type { Queryable } from '../database/pool.ts';
import type { Services } from '../services.ts';
import { findUnmatchedCarrierIds } from './companyQueries.ts';
import { matchHolderByName, updateCompanyStatus } from './companyUpdates.ts';
import type { CompanyServices, LookupOutcome } from './companyUpdates.ts';
import { getMatchablePostcode } from './nameMatching.ts';
import type { CompanyLookupStatus, CompanyStatus } from './schemas.ts';

interface CompanyLookup {
  companyLookupStatus: CompanyLookupStatus;
  company: CompanyStatus | null;
  lastKnownCompany: CompanyStatus | null;
}

function buildLookup(status: CompanyLookupStatus, stored: CompanyStatus | null): CompanyLookup {
  return {
    companyLookupStatus: status,
    company: status === 'matched' ? stored : null,
    lastKnownCompany: status === 'unavailable' ? stored : null,
  };
}

/** Returns the status of a carrier about which Companies House cannot be asked, otherwise null. */
function getUnmatchableStatus(carrier: Carrier): CompanyLookupStatus | null {
  if (carrier.companyNumber || getMatchablePostcode(carrier)) return null;
  const { businessType } = carrier;
  const isUnincorporated = businessType === 'sole_trader' || businessType === 'partnership';
  return isUnincorporated ? 'not_applicable' : 'not_matched';
}

async function updateCarrierCompany(
  services: CompanyServices,
  carrier: Carrier,
  cutoff: Date,
): Promise<LookupOutcome> {
  if (carrier.companyNumber) return updateCompanyStatus(services, carrier.companyNumber, cutoff);
  const match = await matchHolderByName(services, carrier, cutoff);
  if (match.outcome !== 'found') return match.outcome;
  return updateCompanyStatus(services, match.value, cutoff);
}

/** Makes at most three upstream requests of 2 seconds each, and none if the stored outcome is recent enough. */
export async function lookUpCompany(
  services: CompanyServices & Pick<Services, 'config'>,
  carrier: Carrier,
): Promise<CompanyLookup> {
  const { pool, clock, config } = services;
  const unmatchableStatus = getUnmatchableStatus(carrier);
  if (unmatchableStatus) return buildLookup(unmatchableStatus, null);

  const cutoff = subMilliseconds(clock.now(), config.companyStatusMaxAgeMs);
  if (carrier.companyStatus && new Date(carrier.companyStatus.fetchedAt) > cutoff) {
    return buildLookup('matched', carrier.companyStatus);
  }

  const outcome = await updateCarrierCompany(services, carrier, cutoff);
  const [updatedCarrier] = await findCarriers(pool, [carrier.id], getToday(clock));
  const stored = updatedCarrier?.companyStatus ?? null;
  if (outcome === 'found' && stored) return buildLookup('matched', stored);
  // A 404 for a company with a stored status must not clear an adverse status.
  return buildLookup(outcome === 'not_found' && !stored ? 'not_matched' : 'unavailable', stored);
}

/** Returns each carrier's lookup by carrier id, from stored statuses of any age. */
export async function findStoredLookups(
  database: Queryable,
  carriers: Carrier[],
): Promise<Map<string, CompanyLookup>> {
  const unmatchedIds = await findUnmatchedCarrierIds(
    database,
    carriers.filter((carrier) => !carrier.companyStatus).map(({ id }) => id),
  );
  const getStatus = (carrier: Carrier): CompanyLookupStatus => {
    if (carrier.companyStatus) return 'matched';
    const missStatus = unmatchedIds.has(carrier.id) ? 'not_matched' : 'unavailable';
    return getUnmatchableStatus(carrier) ?? missStatus;
  };
  return new Map(
    carriers.map((carrier) => [carrier.id, buildLookup(getStatus(carrier), carrier.companyStatus)]),
  );
}
