import type { i18n as I18n } from 'i18next';

import { getWalkScreen } from '../../models/walk/activeWalk';
import type { Device } from '../../native/device';
import { coalesceRuns } from '../coalesce';
import { isAllowed, type PermissionService } from '../permissions';
import type { RecorderState, WalkRecorder } from './recorder';

interface BackgroundOptions {
  recorder: WalkRecorder;
  device: Device;
  permissions: PermissionService;
  i18n: I18n;
}

const notificationId = 'walk-status';

const isRecording = ({ walk }: RecorderState) => walk !== null && walk.pauseReason === null;

/**
 * Keeps a walk recording in the background when location is always allowed, and otherwise
 * pauses it there. Notifies the resident of each pause or stop that they did not ask for.
 */
export function startBackgroundWalking({
  recorder,
  device,
  permissions,
  i18n,
}: BackgroundOptions): () => void {
  const { foregroundService, notifier, isForeground } = device;
  const t = i18n.getFixedT(null, 'walks');
  let isStopped = false;
  let isServiceRunning = false;

  const updateService = coalesceRuns(async () => {
    const isNeeded =
      !isStopped &&
      isRecording(recorder.store.getState()) &&
      isAllowed(permissions.store.getState().backgroundLocation);
    if (isNeeded && !isServiceRunning) {
      await foregroundService.start({
        channelName: t('notification.serviceChannel'),
        title: t('home.recording'),
        body: t('notification.recording'),
      });
    } else if (!isNeeded && isServiceRunning) {
      await foregroundService.stop();
    }
    isServiceRunning = isNeeded;
  });

  /** A service that fails to start stays stopped, so the walk pauses in the background. */
  async function reconcile() {
    await Promise.allSettled([updateService()]);
    if (!isForeground.get() && !isServiceRunning) {
      recorder.pause('background');
    }
  }

  function updateNotification({ walk, finished }: RecorderState, previous: RecorderState) {
    const show = (title: string, body: string) =>
      notifier.show({
        id: notificationId,
        title,
        body,
        target: { name: getWalkScreen(previous.walk) },
        channel: { id: 'walk-status', name: t('notification.statusChannel') },
      });
    if (walk?.pauseReason === 'background' || walk?.pauseReason === 'idle') {
      return show(t('home.paused'), t(`paused.${walk.pauseReason}`));
    }
    return finished?.reason === 'leftMall'
      ? show(t('home.saved'), t('summary.leftMall'))
      : notifier.cancel(notificationId);
  }

  const subscriptions = [
    isForeground.subscribe(reconcile),
    permissions.store.subscribe(reconcile),
    recorder.store.subscribe((current, previous) => {
      if (current.walk?.pauseReason !== previous.walk?.pauseReason) {
        // The screens show the same text, so a failed notification loses nothing.
        void Promise.allSettled([reconcile(), updateNotification(current, previous)]);
      }
    }),
  ];

  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
    recorder.stop();
    void Promise.allSettled([updateService()]);
  };
}
