import { randomUUID } from 'node:crypto';
import { Text } from 'react-native';

import { createFakeBilling } from '../../dev/billing.fake';
import { createEmitter } from '../../dev/emitter';
import { createFakePush } from '../../dev/push.fake';
import type { CheckSnapshot } from '../../src/api/types';
import type { DocumentPreviewProps, Documents } from '../../src/services/types';
import { buildSnapshot, NOW } from './builders';
import { createFakeBackend } from './fakeBackend';
import { createMemoryStorage } from './memoryStorage';

interface TestServiceOptions {
  /** The carriers that the backend knows. By default, `buildSnapshot()`. */
  snapshots?: CheckSnapshot[];
  isOnline?: boolean;
  now?: string;
}

function createTestClock(initialInstant: string) {
  let instant = initialInstant;
  return {
    now: () => new Date(instant),
    setNow(newInstant: string) {
      instant = newInstant;
    },
  };
}

function createTestNetwork(initialIsOnline: boolean) {
  const changes = createEmitter<boolean>();
  const network = {
    isOnline: initialIsOnline,
    getIsOnline: async () => network.isOnline,
    onChange: changes.subscribe,
    setIsOnline(isOnline: boolean) {
      network.isOnline = isOnline;
      changes.emit(isOnline);
    },
  };
  return network;
}

function DocumentPreview({ html, title }: DocumentPreviewProps) {
  return <Text aria-label={title}>{html}</Text>;
}

/**
 * Services in memory, each with its controls. One object is one run of the app and has one store.
 * To restart the app with the same storage and backend, pass a copy: `{ ...services }`.
 */
export function createTestServices(options: TestServiceOptions = {}) {
  const { snapshots = [buildSnapshot()], isOnline = true, now = NOW } = options;
  const clock = createTestClock(now);
  const network = createTestNetwork(isOnline);
  const backend = createFakeBackend(snapshots, () => network.isOnline);
  const activityChanges = createEmitter<boolean>();

  return {
    backend,
    apiBaseUrl: 'https://api.kerbcheck.test',
    legalUrls: {},
    httpAdapter: backend.adapter,
    appInfo: { platform: 'ios', appVersion: '1.0.0' } as const,
    clock,
    createUuid: randomUUID,
    storage: createMemoryStorage(),
    network,
    appActivity: { onChange: activityChanges.subscribe, setIsInForeground: activityChanges.emit },
    billing: createFakeBilling({ storage: createMemoryStorage(), clock, createUuid: randomUUID }),
    push: createFakePush(() => undefined),
    backgroundTask: { define: jest.fn(), setEnabled: jest.fn(async (_isEnabled: boolean) => {}) },
    haptics: { playSuccess: jest.fn(), playImpact: jest.fn() },
    links: {
      openSystemSettings: jest.fn(async () => {}),
      openSubscriptions: jest.fn(async () => {}),
    },
    documents: {
      sharePdf: jest.fn<Promise<void>, Parameters<Documents['sharePdf']>>(async () => {}),
      shareCsv: jest.fn<Promise<void>, Parameters<Documents['shareCsv']>>(async () => {}),
      pickFile: jest.fn<ReturnType<Documents['pickFile']>, []>(async () => null),
      deleteCachedFiles: jest.fn(),
    },
    DocumentPreview,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
