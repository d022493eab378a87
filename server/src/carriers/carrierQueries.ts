import type { CompanyState, CompanyStatus } from '../companies/schemas.ts';
import type { Queryable } from '../database/pool.ts';
import type { Carrier } from './schemas.ts';

const DEFAULT_LEAD_DAYS = 30;

interface CompanyColumns {
  companyName: string;
  previousNames: string[];
  nameDiffers: boolean;
  status: CompanyState | null;
  rawStatus: string | null;
  accountsOverdue: boolean;
  confirmationStatementOverdue: boolean;
  strikeOffProposed: boolean;
  incorporationDate: string | null;
  fetchedAt: Date;
}

type CarrierRow = Omit<Carrier, 'companyStatus'> & CompanyColumns;

/** The subquery hides the array's length, so PostgreSQL plans the statement once per connection. */
const FIND_CARRIERS_SQL = `
  SELECT id, nation, reg_number AS "regNumber", name, trading_name AS "tradingName", address,
    postcode, business_type AS "businessType", tier, activities,
    get_registration_status(source_status, expiry_date, last_seen_date, $2, ${DEFAULT_LEAD_DAYS})
      AS "regStatus",
    expiry_date AS "expiryDate", last_seen_date AS "lastSeenDate",
    resolved_company_number AS "companyNumber", company_name AS "companyName",
    company_previous_names AS "previousNames", company_name_differs AS "nameDiffers",
    company_status AS status, company_raw_status AS "rawStatus",
    company_accounts_overdue AS "accountsOverdue",
    company_confirmation_statement_overdue AS "confirmationStatementOverdue",
    company_strike_off_proposed AS "strikeOffProposed",
    company_incorporation_date AS "incorporationDate", company_fetched_at AS "fetchedAt",
    (
      SELECT coalesce(json_agg(latest ORDER BY type), '[]')
      FROM (
        SELECT type, max(action_date) AS date FROM linked_enforcement
        WHERE carrier_id = carrier_details.id
        GROUP BY type
      ) AS latest
    ) AS "latestEnforcement"
  FROM unnest((SELECT $1::text[])) WITH ORDINALITY AS requested (id, position)
  JOIN carrier_details USING (id)
  ORDER BY position`;

function mapCompanyStatus(row: CarrierRow): CompanyStatus | null {
  if (row.companyNumber === null || row.status === null) return null;
  return {
    companyNumber: row.companyNumber,
    name: row.companyName,
    previousNames: row.previousNames,
    nameDiffers: row.nameDiffers,
    status: row.status,
    rawStatus: row.rawStatus,
    overdueFilings: row.accountsOverdue || row.confirmationStatementOverdue,
    accountsOverdue: row.accountsOverdue,
    confirmationStatementOverdue: row.confirmationStatementOverdue,
    strikeOffProposed: row.strikeOffProposed,
    incorporationDate: row.incorporationDate,
    fetchedAt: row.fetchedAt.toISOString(),
  };
}

function mapCarrier(row: CarrierRow): Carrier {
  return {
    id: row.id,
    nation: row.nation,
    regNumber: row.regNumber,
    name: row.name,
    tradingName: row.tradingName,
    address: row.address,
    postcode: row.postcode,
    businessType: row.businessType,
    tier: row.tier,
    activities: row.activities,
    regStatus: row.regStatus,
    expiryDate: row.expiryDate,
    lastSeenDate: row.lastSeenDate,
    companyNumber: row.companyNumber,
    companyStatus: mapCompanyStatus(row),
    latestEnforcement: row.latestEnforcement,
  };
}

/** Returns the carriers in the order of `carrierIds`, omitting unknown ids. */
export async function findCarriers(
  database: Queryable,
  carrierIds: string[],
  today: string,
): Promise<Carrier[]> {
  if (carrierIds.length === 0) return [];
  const { rows } = await database.query<CarrierRow>({
    name: 'find_carriers',
    text: FIND_CARRIERS_SQL,
    values: [carrierIds, today],
  });
  return rows.map(mapCarrier);
}
