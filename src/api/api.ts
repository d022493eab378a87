import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';
import type {
  AlertList,
  CheckSnapshot,
  Device,
  DeviceUpdate,
  EventBatch,
  FilingPage,
  Health,
  ImportResult,
  Nation,
  NationStats,
  RecentList,
  SearchPage,
  SnapshotList,
  StatsOverview,
} from './types';

const MAX_SEARCH_PAGE = 25;

/** Leaves time to upload 5 MB over a mobile connection. */
const IMPORT_TIMEOUT_MS = 60_000;

interface SearchArguments {
  query: string;
  nation: Nation | null;
}

export const api = createApi({
  baseQuery,
  // A screen always asks again. What must work offline is kept in the persisted slices.
  keepUnusedDataFor: 0,
  refetchOnReconnect: true,
  endpoints: (build) => ({
    searchCarriers: build.infiniteQuery<SearchPage & { query: string }, SearchArguments, number>({
      infiniteQueryOptions: {
        initialPageParam: 1,
        getNextPageParam: (lastPage, _pages, page) =>
          lastPage.hasMore && page < MAX_SEARCH_PAGE ? page + 1 : undefined,
      },
      query: ({ queryArg: { query, nation }, pageParam: page }) => ({
        url: '/search',
        params: { q: query, nation, page },
      }),
      transformResponse: (page: SearchPage, _meta, { queryArg }) => ({
        ...page,
        query: queryArg.query,
      }),
    }),
    getCarrier: build.query<CheckSnapshot, string>({
      query: (carrierId) => ({ url: `/carriers/${encodeURIComponent(carrierId)}` }),
    }),
    listFilings: build.infiniteQuery<FilingPage, string, number>({
      infiniteQueryOptions: {
        initialPageParam: 1,
        getNextPageParam: (lastPage, _pages, page) => (lastPage.hasMore ? page + 1 : undefined),
      },
      query: ({ queryArg: companyNumber, pageParam: page }) => ({
        url: `/companies/${encodeURIComponent(companyNumber)}/filings`,
        params: { page },
      }),
    }),
    listRecent: build.query<RecentList, void>({ query: () => ({ url: '/recent' }) }),
    getHealth: build.query<Health, void>({ query: () => ({ url: '/health' }) }),
    getStatsOverview: build.query<StatsOverview, void>({
      query: () => ({ url: '/stats/overview', access: 'pro' }),
    }),
    getNationStats: build.query<NationStats, Nation>({
      query: (nation) => ({ url: `/stats/nations/${nation}`, access: 'pro' }),
    }),
    /** Takes a file's bytes, or pasted text. */
    matchImport: build.mutation<ImportResult, Uint8Array | string>({
      query: (data) => ({
        url: '/imports',
        method: 'POST',
        access: 'pro',
        data,
        headers: {
          'Content-Type':
            typeof data === 'string' ? 'text/plain; charset=utf-8' : 'application/octet-stream',
        },
        timeout: IMPORT_TIMEOUT_MS,
      }),
    }),
    listSnapshots: build.mutation<SnapshotList, string[]>({
      query: (carrierIds) => ({ url: '/snapshots', method: 'POST', data: { carrierIds } }),
    }),
    recordCheck: build.mutation<unknown, string>({
      query: (carrierId) => ({ url: '/checks', method: 'POST', data: { carrierId } }),
    }),
    recordEvents: build.mutation<unknown, EventBatch>({
      query: (data) => ({ url: '/events', method: 'POST', data }),
    }),
    putDevice: build.mutation<Device, DeviceUpdate>({
      query: (data) => ({ url: '/device', method: 'PUT', access: 'device', data }),
    }),
    deleteDevice: build.mutation<unknown, void>({
      query: () => ({ url: '/device', method: 'DELETE', access: 'device' }),
    }),
    /** A mutation only so that RTK Query keeps no copy: the alerts slice is the cache. */
    listAlerts: build.mutation<AlertList, void>({
      query: () => ({ url: '/alerts', access: 'device' }),
    }),
    markAlertsRead: build.mutation<unknown, string[]>({
      query: (alertIds) => ({
        url: '/alerts/read',
        method: 'POST',
        access: 'device',
        data: { alertIds },
      }),
    }),
  }),
});

/** Options for a mutation that a thunk starts and no component observes. */
export const UNTRACKED = { track: false };
