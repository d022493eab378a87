import { useEffect, useMemo, useRef } from 'react';

import { api, UNTRACKED } from '../../api/api';
import { getFailure, type ApiFailure } from '../../api/failure';
import type { Carrier, CheckSnapshot, SourceDate } from '../../api/types';
import { assessCarrier, type Assessment } from '../../domain/assessment';
import { getSourceDate, type RegisterDates } from '../../domain/sources';
import { useServices } from '../../services/ServicesContext';
import { selectHistoryPageByCarrier } from '../history/selectors';
import { carrierViewed } from '../history/slice';
import { useAppDispatch, useAppSelector } from '../hooks';
import { useToday } from '../session/hooks';
import { useLeadDays } from '../settings/hooks';
import type { Check } from '../storage/schemas';
import { trackEvent } from '../usage/thunks';
import { carrierNotFound } from './slice';

/** The newest row and snapshot on the phone. It makes no request. */
export function useStoredCheck(carrierId: string): Check | undefined {
  return useAppSelector((state) => state.checks[carrierId]);
}

/**
 * Assesses a list row with whatever else the phone knows about the carrier.
 * `dates` come from the response that held the row, and let an old row be flagged.
 */
export function useAssessment(row: Carrier, dates?: RegisterDates): Assessment {
  const { carrier = row, snapshot = null } = useStoredCheck(row.id) ?? {};
  const today = useToday();
  const leadDays = useLeadDays();
  const sourceDate = dates?.sourceDates[row.nation];
  return useMemo(
    () => assessCarrier({ carrier, snapshot, today, leadDays, sourceDate }),
    [carrier, snapshot, today, leadDays, sourceDate],
  );
}

export interface CarrierCheck {
  /** Null, with `assessment`, while the phone knows nothing but the id. */
  carrier: Carrier | null;
  assessment: Assessment | null;
  snapshot: CheckSnapshot | null;
  /** The date of the carrier's own register. */
  sourceDate: SourceDate | null;
  isRefreshing: boolean;
  /** Why the last refresh failed. With a `carrier`, `not_found` is already in `assessment`. */
  failure: ApiFailure | null;
  recheck: () => void;
}

/** Adds the carrier to this phone's history, and once it is fetched, to "Recently checked". */
function useRecordView(carrierId: string, hasSnapshot: boolean, isFetched: boolean): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const reportedId = useRef<string>(null);

  useEffect(() => {
    if (!hasSnapshot) return;
    dispatch(carrierViewed({ carrierId, at: clock.now().toISOString() }));
    dispatch(trackEvent('result_viewed'));
  }, [dispatch, clock, carrierId, hasSnapshot]);

  useEffect(() => {
    if (!isFetched || reportedId.current === carrierId) return;
    reportedId.current = carrierId;
    void dispatch(api.endpoints.recordCheck.initiate(carrierId, UNTRACKED));
  }, [dispatch, carrierId, isFetched]);
}

/** Result's data: what the phone has at once, refreshed behind it. */
export function useCarrierCheck(carrierId: string, row?: Carrier): CarrierCheck {
  const dispatch = useAppDispatch();
  const { currentData, error, isFetching, refetch } = api.useGetCarrierQuery(carrierId, {
    refetchOnMountOrArgChange: true,
  });
  const { carrier = row ?? null, snapshot = null } = useStoredCheck(carrierId) ?? {};
  const historyPage = useAppSelector((state) => selectHistoryPageByCarrier(state, row));
  const today = useToday();
  const leadDays = useLeadDays();
  const failure = getFailure(error);
  const isNotFound = failure?.kind === 'not_found';

  useRecordView(carrierId, snapshot !== null, currentData !== undefined);
  useEffect(() => {
    if (isNotFound && row) dispatch(carrierNotFound(row));
  }, [dispatch, isNotFound, row]);

  const dates = snapshot ?? historyPage;
  const sourceDate = carrier && dates ? getSourceDate(dates, carrier.nation) : null;
  const assessment =
    carrier &&
    assessCarrier({
      carrier,
      snapshot,
      today,
      leadDays,
      sourceDate: sourceDate?.date,
      isLoading: isFetching,
    });
  return {
    carrier,
    assessment,
    snapshot,
    sourceDate,
    isRefreshing: isFetching,
    failure,
    recheck: () => void refetch(),
  };
}
