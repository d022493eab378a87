/** Part of every key, so a build never reads or overwrites a value in another format. */
export const FORMAT_VERSION = 1;

const NAMESPACE = 'kerbcheck/';
const ROOT = `${NAMESPACE}v${FORMAT_VERSION}/`;

export const KEYS = {
  device: `${ROOT}device`,
  settings: `${ROOT}settings`,
  pro: `${ROOT}pro`,
  alerts: `${ROOT}alerts`,
  history: `${ROOT}history`,
  savedRefresh: `${ROOT}savedRefresh`,
};

export const KEY_PREFIXES = {
  anyVersion: NAMESPACE,
  saved: `${ROOT}saved/`,
  check: `${ROOT}check/`,
  record: `${ROOT}record/`,
  backup: `${ROOT}unreadable/`,
};

/** Enough to count and find handover records without reading them. */
export interface RecordReference {
  id: string;
  carrierId: string | null;
}

export function getRecordKey({ id, carrierId }: RecordReference): string {
  return `${KEY_PREFIXES.record}${carrierId ?? ''}/${id}`;
}

/** What follows `prefix` in each key that starts with it. */
export function listKeySuffixes(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export function listRecordReferences(keys: readonly string[]): RecordReference[] {
  return listKeySuffixes(keys, KEY_PREFIXES.record).map((suffix) => {
    const [carrierId = '', id = ''] = suffix.split('/');
    return { id, carrierId: carrierId || null };
  });
}

export function getBackupKey(key: string): string {
  return KEY_PREFIXES.backup + key.slice(ROOT.length);
}
