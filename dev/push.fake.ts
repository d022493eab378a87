import type {
  LocalNotification,
  NotificationPermission,
  NotificationTarget,
  Push,
} from '../src/services/types';
import { createEmitter } from './emitter';

export const FAKE_PUSH_TOKEN = 'dev-push-token';

export interface FakePushOptions {
  permission: NotificationPermission;
  /** What the user answers while `permission` is `undetermined`. */
  promptAnswer: 'granted' | 'denied';
  /** Null acts as a build without push credentials, which relies on local notifications. */
  token: string | null;
}

export interface PushControls {
  getOptions: () => FakePushOptions;
  setOptions: (options: Partial<FakePushOptions>) => void;
  /** The local notifications that the app has raised, oldest first. */
  localNotifications: LocalNotification[];
  /** A push arrives while the app is open. */
  receive: () => void;
  /** The user taps a notification. Before the app has mounted, this is a cold start. */
  open: (target: NotificationTarget) => void;
}

export function createFakePush(log: (message: string) => void): Push & PushControls {
  const receipts = createEmitter();
  const taps = createEmitter<NotificationTarget>();
  const localNotifications: LocalNotification[] = [];
  const undeliveredTaps: NotificationTarget[] = [];
  let options: FakePushOptions = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    token: FAKE_PUSH_TOKEN,
  };

  return {
    getPermission: () => Promise.resolve(options.permission),
    requestPermission() {
      if (options.permission === 'undetermined') {
        options = { ...options, permission: options.promptAnswer };
      }
      return Promise.resolve(options.permission);
    },
    getToken: () => Promise.resolve(options.token),
    onReceive: receipts.subscribe,
    onOpen(listener) {
      undeliveredTaps.splice(0).forEach((target) => listener(target));
      return taps.subscribe(listener);
    },
    showLocal(notification) {
      localNotifications.push(notification);
      log(`Local notification: ${notification.title}: ${notification.body}`);
      return Promise.resolve();
    },

    getOptions: () => options,
    setOptions(changedOptions) {
      options = { ...options, ...changedOptions };
    },
    localNotifications,
    receive: () => void receipts.emit(),
    open(target) {
      if (!taps.emit(target)) undeliveredTaps.push(target);
    },
  };
}
