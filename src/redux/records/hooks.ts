import { orderBy } from 'es-toolkit/array';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { HandoverRecord } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../hooks';
import type { RecordReference } from '../storage/keys';
import { loadRecords } from './thunks';

/** Without a field, every record. */
interface RecordFilter {
  carrierId?: string;
  recordId?: string;
}

export interface RecordList {
  status: 'loading' | 'loaded' | 'failed';
  /** Newest first. */
  records: HandoverRecord[];
  /** Records whose stored value is damaged. They are left in storage as they are. */
  unreadableCount: number;
  retry: () => void;
}

function useRecordReferences({ carrierId, recordId }: RecordFilter): RecordReference[] {
  return useAppSelector(
    (state) =>
      state.records.references.filter(
        (reference) =>
          (carrierId === undefined || reference.carrierId === carrierId) &&
          (recordId === undefined || reference.id === recordId),
      ),
    shallowEqual,
  );
}

/** Reads no record. */
export function useRecordCount(filter: RecordFilter = {}): number {
  return useRecordReferences(filter).length;
}

/** Reads the matching records from storage on first use. */
export function useRecords(filter: RecordFilter = {}): RecordList {
  const dispatch = useAppDispatch();
  const references = useRecordReferences(filter);
  const byId = useAppSelector((state) => state.records.byId);
  const [hasFailed, setHasFailed] = useState(false);

  const load = useCallback(() => {
    void dispatch(loadRecords(references)).then((isLoaded) => setHasFailed(!isLoaded));
  }, [dispatch, references]);
  useEffect(load, [load]);

  return useMemo(() => {
    const values = references.map(({ id }) => byId[id]);
    const records = values.filter((value) => value !== undefined && value !== null);
    const readStatus = values.includes(undefined) ? 'loading' : 'loaded';
    return {
      status: hasFailed ? 'failed' : readStatus,
      records: orderBy(records, ['recordedAt'], ['desc']),
      unreadableCount: values.filter((value) => value === null).length,
      retry: load,
    };
  }, [references, byId, hasFailed, load]);
}
