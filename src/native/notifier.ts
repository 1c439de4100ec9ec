/** The screen that a tap on a notification opens. */
export type NotificationTarget =
  | { name: 'Notice'; params: { noticeId: string } }
  | { name: 'ExchangeDetail'; params: { exchangeId: string } }
  | { name: 'Exchange' | 'WalkingCourse' | 'MallWalking' };

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  target?: NotificationTarget;
  /** Android lists this name in the app's notification settings. */
  channel: { id: string; name: string };
}

/** The phone's notification tray. It shows nothing while the permission is denied. */
export interface Notifier {
  show(notification: LocalNotification): Promise<void>;
  /** The system shows it after delayMs, also when the app is not running. */
  schedule(notification: LocalNotification, delayMs: number): Promise<void>;
  /** Removes a shown or scheduled notification. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** A tap that came while there was no listener, such as the one that launched the app, is reported on subscribing. */
  onPress(listener: (target: NotificationTarget) => void): () => void;
}
