import { skipToken } from '@reduxjs/toolkit/query';
import { uniqBy } from 'es-toolkit/array';
import { useEffect, useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { api } from '../../api/api';
import { getFailure, type ApiFailure } from '../../api/failure';
import type { Nation, SearchPage } from '../../api/types';
import { MIN_QUERY_LENGTH } from '../../domain/limits';
import { useServices } from '../../services/ServicesContext';
import { selectCachedRows, type CachedRow } from '../history/selectors';
import { searchCompleted } from '../history/slice';
import { useAppDispatch, useAppSelector } from '../hooks';
import { trackEvent } from '../usage/thunks';

const DEBOUNCE_MS = 250;
const NO_ROWS: CachedRow[] = [];

export interface CarrierSearch {
  /** `idle`: the query is too short. `loading`: the typed query has no answer yet. */
  status: 'idle' | 'loading' | 'loaded' | 'failed';
  /** All loaded pages as one. While `loading`, the previous query's results, but never none. */
  page: SearchPage | null;
  /** Why the search failed, or with `loaded`, why the next page did. It stays set during a retry. */
  failure: ApiFailure | null;
  /** When `failed`, the matching carriers that are stored on the phone. */
  cachedRows: CachedRow[];
  isFetching: boolean;
  /** False at the last page that the server offers, even if `page.hasMore`. */
  canLoadMore: boolean;
  loadMore: () => void;
  retry: () => void;
  /** Skips the wait for further keystrokes. */
  submit: () => void;
}

function mergePages(pages: SearchPage[] = []): SearchPage | null {
  const [firstPage] = pages;
  if (firstPage === undefined) return null;
  const results = pages.flatMap((page) => page.results);
  return {
    ...firstPage,
    results: uniqBy(results, (carrier) => carrier.id),
    hasMore: pages.every((page) => page.hasMore),
  };
}

/** Whether the previous query's results can stay on screen while `typedQuery` loads. */
function canKeepResults(page: SearchPage & { query: string }, typedQuery: string): boolean {
  // A number that differs by one digit is usually another firm.
  if (page.results.length === 0 || page.queryType === 'number') return false;
  return page.query.toLowerCase().startsWith(typedQuery.slice(0, MIN_QUERY_LENGTH).toLowerCase());
}

function useRecordSearch(query: string, nation: Nation | null, page: SearchPage | undefined): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  useEffect(() => {
    if (page === undefined) return;
    const isEmpty = page.results.length === 0;
    dispatch(trackEvent(isEmpty ? 'search_empty' : 'search_completed'));
    if (!isEmpty) dispatch(searchCompleted({ query, nation, page, at: clock.now().toISOString() }));
  }, [dispatch, clock, query, nation, page]);
}

export function useCarrierSearch(typedQuery: string, nation: Nation | null): CarrierSearch {
  const trimmedQuery = typedQuery.trim();
  const [query, { flush }] = useDebounce(trimmedQuery, DEBOUNCE_MS);
  // RTK Query keys each response by its arguments, so a late one never answers a newer query.
  const result = api.useSearchCarriersInfiniteQuery(
    query.length < MIN_QUERY_LENGTH ? skipToken : { query, nation },
  );
  const { data, currentData, isFetching, hasNextPage } = result;
  const isTyping = query !== trimmedQuery;
  const failure = isTyping ? null : getFailure(result.error);
  useRecordSearch(query, nation, currentData?.pages[0]);

  function getStatus(): CarrierSearch['status'] {
    if (trimmedQuery.length < MIN_QUERY_LENGTH) return 'idle';
    if (!isTyping && currentData) return 'loaded';
    return failure ? 'failed' : 'loading';
  }

  const status = getStatus();
  const latestPage = useMemo(() => mergePages(data?.pages), [data]);
  const firstPage = data?.pages[0];
  const canKeepPreviousPage =
    status === 'loading' && firstPage !== undefined && canKeepResults(firstPage, trimmedQuery);
  const cachedRows = useAppSelector((state) =>
    status === 'failed' ? selectCachedRows(state, query, nation) : NO_ROWS,
  );
  const canLoadMore = status === 'loaded' && hasNextPage;

  return {
    status,
    page: status === 'loaded' || canKeepPreviousPage ? latestPage : null,
    failure,
    cachedRows,
    isFetching,
    canLoadMore,
    loadMore() {
      if (canLoadMore && !isFetching) void result.fetchNextPage();
    },
    retry: () => void (canLoadMore ? result.fetchNextPage() : result.refetch()),
    submit: () => void flush(),
  };
}
