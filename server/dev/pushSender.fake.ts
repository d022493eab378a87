import type { Logger } from 'pino';
import type { PushMessage, PushSender } from '../src/alerts/pushSender.ts';

export interface FakePushSender extends PushSender {
  /** Oldest first. */
  sentMessages: PushMessage[];
}

/** Records each message and logs its text. */
export function createFakePushSender(logger: Logger): FakePushSender {
  const sentMessages: PushMessage[] = [];
  return {
    sentMessages,
    sendPush(message) {
      sentMessages.push(message);
      logger.info({ title: message.title, body: message.body }, 'Fake push sent');
      return Promise.resolve();
    },
  };
}
