export interface PushMessage {
  pushToken: string;
  title: string;
  body: string;
  /** A tap opens the carrier when there is one alert, and the inbox otherwise. */
  data: { alertId?: string; carrierId?: string };
}

export interface PushSender {
  /** Rejects if the vendor did not accept the message. */
  sendPush(message: PushMessage): Promise<void>;
}
