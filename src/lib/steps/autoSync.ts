import type { Device } from '../../native/device';
import { isAllowed, type PermissionService } from '../permissions';
import type { PedometerCounter } from './pedometerCounter';

const foregroundSyncIntervalMs = 2 * 60_000;

interface AutoSyncOptions {
  device: Device;
  permissions: PermissionService;
  pedometerCounter: PedometerCounter;
  /** Never rejects. */
  synchronize(): void;
}

/** Synchronizes on opening, leaving, reconnecting and new consent, and counts steps while the app is open. */
export function startAutoSync({
  device,
  permissions,
  pedometerCounter,
  synchronize,
}: AutoSyncOptions): () => void {
  let stopCounting: (() => void) | undefined;
  let intervalTimer: ReturnType<typeof setInterval> | undefined;

  function stopForegroundWork() {
    stopCounting?.();
    stopCounting = undefined;
    clearInterval(intervalTimer);
  }

  function restartForegroundWork() {
    stopForegroundWork();
    if (device.isForeground.get()) {
      stopCounting = isAllowed(permissions.store.getState().motion)
        ? pedometerCounter.observe()
        : undefined;
      intervalTimer = setInterval(synchronize, foregroundSyncIntervalMs);
    }
    synchronize();
  }

  const subscriptions = [
    device.isForeground.subscribe(restartForegroundWork),
    device.isOnline.subscribe(isOnline => isOnline && synchronize()),
    permissions.store.subscribe((current, previous) => {
      if (current.health !== previous.health || current.motion !== previous.motion) {
        restartForegroundWork();
      }
    }),
  ];
  restartForegroundWork();

  return () => {
    stopForegroundWork();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
