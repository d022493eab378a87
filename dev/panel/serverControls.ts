import axios from 'axios';

import type { NotificationTarget } from '../../src/services/types';

export const FAULTS = ['none', 'error', 'slow', 'timeout'] as const;

export type Faults = Record<'api' | 'companiesHouse', (typeof FAULTS)[number]>;

interface SentPush {
  title: string;
  body: string;
  data: Partial<NonNullable<NotificationTarget>>;
}

export interface ServerControls {
  getFaults: () => Promise<Faults>;
  setFaults: (faults: Faults) => Promise<Faults>;
  /** `pushes` holds those that this run sent. */
  runRecheck: () => Promise<{ carrierCount: number; alertCount: number; pushes: SentPush[] }>;
}

/** The client of the /dev routes of the server's dev entry. */
export function createServerControls(apiBaseUrl: string): ServerControls {
  const client = axios.create({ baseURL: `${apiBaseUrl}/dev` });

  async function listPushes(): Promise<SentPush[]> {
    return (await client.get<{ pushes: SentPush[] }>('/pushes')).data.pushes;
  }

  return {
    getFaults: async () => (await client.get<Faults>('/faults')).data,
    setFaults: async (faults) => (await client.put<Faults>('/faults', faults)).data,
    async runRecheck() {
      const earlierPushes = await listPushes();
      const { data } = await client.post<{ carrierCount: number; alertCount: number }>('/recheck');
      return { ...data, pushes: (await listPushes()).slice(earlierPushes.length) };
    },
  };
}
