import type { Schemas } from '../api/types';
import type { NotificationTarget } from './notifier';

/** How the server reaches one signed-in phone. */
export interface PushGateway {
  /** Resolves to the token that identifies this installation. */
  register(): Promise<string>;
  /** Reports `ready` whenever messages may have been missed. */
  onMessage(callback: (message: Schemas['LiveMessage']) => void): () => void;
  /** Reports a tap on a notification. */
  onOpen(callback: (target: NotificationTarget) => void): () => void;
}
