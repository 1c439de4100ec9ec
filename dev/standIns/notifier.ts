import type { LocalNotification, Notifier } from '../../src/native/notifier';
import { createPressRelay } from '../../src/native/pressRelay';
import { watchPhone, type Phone, type PhoneState } from './phone';

function omit<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter(item => item.id !== id);
}

/** Keeps notifications in the phone's state. Tap one with tapNotification. */
export function createFakeNotifier(phone: Phone): Notifier {
  const relay = createPressRelay();
  function reportTap(target: PhoneState['tappedTarget']) {
    if (target) {
      phone.setState({ tappedTarget: undefined });
      relay.report(target);
    }
  }
  // A tap that is in the state at launch is the one that launched the app.
  reportTap(phone.getState().tappedTarget);
  watchPhone(phone, 'tappedTarget', reportTap);

  return {
    async show(notification) {
      const { permissions, notifications } = phone.getState();
      if (permissions.notifications === 'granted') {
        phone.setState({ notifications: [notification, ...omit(notifications, notification.id)] });
      }
    },
    schedule: async (notification, delayMs) =>
      phone.setState(({ scheduledNotifications }) => ({
        scheduledNotifications: [
          ...omit(scheduledNotifications, notification.id),
          { ...notification, delayMs },
        ],
      })),
    cancel: async id =>
      phone.setState(({ notifications, scheduledNotifications }) => ({
        notifications: omit(notifications, id),
        scheduledNotifications: omit(scheduledNotifications, id),
      })),
    cancelAll: async () => phone.setState({ notifications: [], scheduledNotifications: [] }),
    onPress: relay.subscribe,
  };
}

export function tapNotification(phone: Phone, { id, target }: LocalNotification): void {
  phone.setState(({ notifications }) => ({
    notifications: omit(notifications, id),
    isForeground: true,
    tappedTarget: target,
  }));
}
