import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { LocalNotification, Notifier } from '../notifier';
import { createPressRelay } from '../pressRelay';

// notifee renders Android text as HTML.
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function prepareNotification(local: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    ...local.channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const body = escapeText(local.body);
  return {
    id: local.id,
    title: escapeText(local.title),
    body,
    data: local.target ? { target: JSON.stringify(local.target) } : {},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default' },
  };
}

/** Call it once, before the app's component is registered: notifee has one background handler. */
export function createNotifier(): Notifier {
  const relay = createPressRelay();
  let hasSeenPress = false;
  let hasCheckedLaunch = false;

  function reportPress(notification: Notification | undefined) {
    hasSeenPress = true;
    const target = notification?.data?.target;
    if (typeof target === 'string') {
      relay.report(JSON.parse(target));
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  // iOS always sends the launching tap as an event. Android may send it both ways.
  async function reportLaunchPress() {
    const launch = await notifee.getInitialNotification().catch(() => null);
    if (launch && !hasSeenPress) {
      reportPress(launch.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async show(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    async schedule(notification, delayMs) {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.now() + delayMs,
      });
    },
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress(listener) {
      // Android knows the launching tap only once there is an activity, which a headless start lacks.
      if (Platform.OS === 'android' && !hasCheckedLaunch) {
        hasCheckedLaunch = true;
        void reportLaunchPress();
      }
      return relay.subscribe(listener);
    },
  };
}
