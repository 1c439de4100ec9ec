import type { Fix } from '../models/walk/fix';

export interface LocationSource {
  /** Calls listener about once a second while there is a position. Needs the location permission. */
  subscribe(listener: (fix: Fix) => void): () => void;
  /** False when location is switched off for the whole phone. */
  isEnabled(): Promise<boolean>;
  /** Opens the settings page that is nearest to that switch. */
  openSettings(): Promise<void>;
}

/** Keeps the app running and receiving fixes in the background, behind an ongoing notification. */
export interface ForegroundService {
  /** Call it only while the app is visible and has the location permission. */
  start(text: { channelName: string; title: string; body: string }): Promise<void>;
  stop(): Promise<void>;
}
