import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { ForegroundService } from '../location';

/** Call it while the bundle loads, as notifee requires. iOS needs no service: it has the location background mode. */
export function createForegroundService(): ForegroundService {
  let finishTask: (() => void) | undefined;
  notifee.registerForegroundService(
    () =>
      new Promise<void>(resolve => {
        finishTask = resolve;
      }),
  );

  return {
    async start({ channelName, title, body }) {
      if (Platform.OS !== 'android') {
        return;
      }
      const channelId = await notifee.createChannel({
        id: 'walk',
        name: channelName,
        importance: AndroidImportance.LOW,
      });
      await notifee.displayNotification({
        id: 'walk-in-progress',
        title,
        body,
        android: {
          channelId,
          asForegroundService: true,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
          ongoing: true,
          autoCancel: false,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
      });
    },
    async stop() {
      finishTask?.();
      await notifee.stopForegroundService();
    },
  };
}
