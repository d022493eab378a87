import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { EventBatch } from '../api/types';

export type Unsubscribe = () => void;

export interface Clock {
  now: () => Date;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

export interface Network {
  getIsOnline: () => Promise<boolean>;
  onChange: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppActivity {
  onChange: (listener: (isInForeground: boolean) => void) => Unsubscribe;
}

export const PLAN_IDS = ['monthly', 'yearly', 'lifetime'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface Plan {
  id: PlanId;
  /** Formatted by the store, in the user's currency. */
  price: string;
  /** The yearly plan's price for one month. Null for the other plans. */
  pricePerMonth: string | null;
}

export interface Entitlement {
  planId: PlanId;
  purchaseToken: string;
  /** The end of the paid period. Null for the lifetime plan. */
  expiresAt: string | null;
}

export type PurchaseResult =
  | ({ status: 'purchased' } & Entitlement)
  /** `pending`: the store is waiting for a payment or a parent's approval. */
  | { status: 'pending' | 'cancelled' };

/** Every promise rejects if the store fails or cannot be reached. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  /** Null if the store account has nothing to restore. */
  restore: () => Promise<Entitlement | null>;
  getEntitlement: () => Promise<Entitlement | null>;
  /** Fires when a pending purchase completes, or a plan renews or ends. */
  onEntitlementChange: (listener: () => void) => Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The alert that a notification is about. Null if it is about several. */
export type NotificationTarget = { alertId: string; carrierId: string } | null;

export interface LocalNotification {
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Push {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Null if this build or device cannot receive pushes. */
  getToken: () => Promise<string | null>;
  onReceive: (listener: () => void) => Unsubscribe;
  /** Fires when the user taps a notification, including the tap that launched the app. */
  onOpen: (listener: (target: NotificationTarget) => void) => Unsubscribe;
  showLocal: (notification: LocalNotification) => Promise<void>;
}

export interface BackgroundTask {
  /** Call while the entry module loads. `run` resolves to whether it succeeded. */
  define: (run: () => Promise<boolean>) => void;
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export interface Haptics {
  playSuccess: () => void;
  playImpact: () => void;
}

/** Each promise rejects if the system cannot open the destination. */
export interface Links {
  openSystemSettings: () => Promise<void>;
  openSubscriptions: () => Promise<void>;
}

export interface PickedFile {
  name: string;
  size: number;
  /** Check `size` first, since this loads the whole file into memory. */
  readBytes: () => Promise<Uint8Array>;
}

export interface Documents {
  /** Renders `html` on A4 pages and opens the share sheet. */
  sharePdf: (document: { html: string; fileName: string }) => Promise<void>;
  shareCsv: (document: { text: string; fileName: string }) => Promise<void>;
  /** Null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the app's copies of shared and picked files. Throws if the file system fails. */
  deleteCachedFiles: () => void;
}

export interface DocumentPreviewProps {
  html: string;
  /** The accessible name. */
  title: string;
}

export interface DeviceServices {
  appInfo: Pick<EventBatch, 'platform' | 'appVersion'>;
  clock: Clock;
  createUuid: () => string;
  storage: KeyValueStorage;
  network: Network;
  appActivity: AppActivity;
  backgroundTask: BackgroundTask;
  haptics: Haptics;
  links: Links;
  documents: Documents;
  DocumentPreview: ComponentType<DocumentPreviewProps>;
}

export interface Services extends DeviceServices {
  apiBaseUrl: string;
  /** The publisher's web pages, where the build sets them. */
  legalUrls: { terms?: string; privacyPolicy?: string };
  /** Replaces the transport that axios would choose. */
  httpAdapter?: AxiosAdapter;
  billing: Billing;
  push: Push;
}
