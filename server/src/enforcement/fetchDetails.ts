import { setTimeout as sleep } from 'node:timers/promises';
import type { Queryable } from '../database/pool.ts';
import { loadSourceSettings } from '../ingest/sourceSettings.ts';
import type { Services } from '../services.ts';
import { parseActionType } from './actionFields.ts';
import { parseDetailDocument } from './detailDocument.ts';
import type { ActionIdentity, DetailOffence } from './detailDocument.ts';

/** The Agency answers rapid requests with 403. */
const REQUEST_INTERVAL_MS = 2000;
const REQUEST_TIMEOUT_MS = 15_000;
const REFUSAL_STATUSES = [403, 429, 503];
const DOWNLOAD_PATH = /\/downloads\/enforcement-action\/?$/;

interface PendingAction extends ActionIdentity {
  id: string;
  actionNumbers: string[];
  documentCount: number;
}

/** Linked actions come first, then possible matches, each newest first. */
const FIND_PENDING_ACTIONS_SQL = `
  SELECT id, offender_name AS "offenderName", action_date AS date, postcode,
    action_numbers AS "actionNumbers", coalesce(document_count, 0) AS "documentCount"
  FROM (
    SELECT action_id AS id, bool_or(match_basis <> 'name_only') AS is_linked
    FROM enforcement_matches GROUP BY action_id
  ) AS matches
  JOIN enforcement_actions USING (id)
  LEFT JOIN enforcement_details ON action_id = id
  WHERE coalesce(document_count, 0) < cardinality(action_numbers)
  ORDER BY is_linked DESC, action_date DESC, id`;

const SAVE_DETAILS_SQL = `
  INSERT INTO enforcement_details (action_id, type, offences, legislation, document_count)
  SELECT $1, coalesce(max(type), 'unknown'), $3, $4, $5
  FROM unnest($2::enforcement_type[]) AS type
  ON CONFLICT (action_id) DO UPDATE
    SET (type, offences, legislation, document_count) =
      (excluded.type, excluded.offences, excluded.legislation, excluded.document_count)`;

function buildDetailUrl(downloadUrl: string, actionNumber: string): URL {
  const url = new URL(downloadUrl);
  const rootPath = url.pathname.replace(DOWNLOAD_PATH, '');
  url.pathname = `${rootPath}/enforcement-action/registration/${encodeURIComponent(actionNumber)}.json`;
  return url;
}

/**
 * Throws if the Agency refuses or is unreachable. Any other failure returns null, so that one
 * broken document does not block the actions after it in every run.
 */
async function fetchDocument(url: URL): Promise<unknown> {
  const response = await fetch(url, {
    headers: { Accept: 'application/json', 'User-Agent': 'Kerbcheck' },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) return response.json().catch(() => null);
  await response.body?.cancel();
  if (!REFUSAL_STATUSES.includes(response.status)) return null;
  throw new Error(`HTTP ${response.status} for ${url.pathname}`);
}

function formatProvision({ legislationTitle, legislationSection }: DetailOffence): string {
  return [legislationTitle, legislationSection].filter(Boolean).join(', ');
}

async function saveDetails(
  database: Queryable,
  actionId: string,
  documents: DetailOffence[][],
): Promise<void> {
  const offences = documents.flat();
  await database.query(SAVE_DETAILS_SQL, [
    actionId,
    offences.map(({ actionType }) => parseActionType(actionType?.['@id'] ?? '')),
    offences.map(({ description }) => description).filter(Boolean),
    offences.map(formatProvision).filter(Boolean),
    documents.length,
  ]);
}

/**
 * Adds the type, offences and legislation of the Agency's JSON to each matched action that lacks
 * them. It stops at an abort or the first refusal, and the next run continues from there.
 */
export async function fetchEnforcementDetails(
  { config, logger, pool }: Pick<Services, 'config' | 'logger' | 'pool'>,
  { signal, intervalMs = REQUEST_INTERVAL_MS }: { signal?: AbortSignal; intervalMs?: number } = {},
): Promise<void> {
  const { url } = loadSourceSettings(config, 'enforcement');
  // A file that is served from anywhere else has no JSON beside it.
  if (url === null || !DOWNLOAD_PATH.test(new URL(url).pathname)) return;

  const { rows: actions } = await pool.query<PendingAction>(FIND_PENDING_ACTIONS_SQL);
  for (const action of actions) {
    const documents: DetailOffence[][] = [];
    try {
      for (const actionNumber of action.actionNumbers) {
        await sleep(intervalMs, undefined, { signal });
        const document = await fetchDocument(buildDetailUrl(url, actionNumber));
        const offences = parseDetailDocument(document, action);
        if (offences) documents.push(offences);
      }
    } catch (error) {
      if (!signal?.aborted) logger.warn({ err: error }, 'Enforcement details postponed');
      return;
    }
    if (documents.length > action.documentCount) await saveDetails(pool, action.id, documents);
  }
}
