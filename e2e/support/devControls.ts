import type { Faults } from '../../server/dev/faults.ts';
import type { PushMessage } from '../../server/src/alerts/pushSender.ts';
import type { Environment } from './environment.ts';

export interface DevControls {
  /** A target that `faults` omits is reset to `none`. */
  setFaults(faults: Partial<Faults>): Promise<void>;
  runRecheck(): Promise<void>;
  /** Every push since the server started, oldest first. */
  listPushes(): Promise<PushMessage[]>;
}

export function createDevControls({ apiUrl }: Environment): DevControls {
  async function sendRequest(method: string, path: string, body?: object): Promise<unknown> {
    const response = await fetch(apiUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (response.ok) return response.json();
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }

  return {
    async setFaults(faults) {
      await sendRequest('PUT', '/dev/faults', { api: 'none', companiesHouse: 'none', ...faults });
    },
    async runRecheck() {
      await sendRequest('POST', '/dev/recheck');
    },
    async listPushes() {
      const { pushes } = (await sendRequest('GET', '/dev/pushes')) as { pushes: PushMessage[] };
      return pushes;
    },
  };
}
