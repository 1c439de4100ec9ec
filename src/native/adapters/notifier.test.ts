import notifee, { EventType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const library = jest.mocked(notifee);
const target = { name: 'Notice', params: { noticeId: 'n1' } } as const;
const local = {
  id: 'n1',
  title: 'Q&A <new>',
  body: 'Text',
  target,
  channel: { id: 'notices', name: 'Notices' },
};
const notification = { id: 'n1', data: { target: JSON.stringify(target) } };
const press: Event = { type: EventType.PRESS, detail: { notification } };

const sendForegroundEvent = (event: Event) => library.onForegroundEvent.mock.lastCall?.[0](event);
const sendBackgroundEvent = (event: Event) => library.onBackgroundEvent.mock.lastCall?.[0](event);

function setUp(platform: 'ios' | 'android', options = { wasLaunchedByTap: false }) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  library.getInitialNotification.mockResolvedValue(
    options.wasLaunchedByTap ? { notification, pressAction: { id: 'default' } } : null,
  );
  const notifier = createNotifier();
  const listener = jest.fn();
  async function subscribe() {
    const unsubscribe = notifier.onPress(listener);
    await new Promise(resolve => setImmediate(resolve));
    return unsubscribe;
  }
  return { notifier, listener, subscribe };
}

test.each([
  ['android', 'Q&amp;A &lt;new>'],
  ['ios', 'Q&A <new>'],
] as const)("keeps a title's markup characters as text on %s", async (platform, title) => {
  await setUp(platform).notifier.show(local);
  expect(library.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ title }));
});

test.each([
  ['foreground', sendForegroundEvent],
  ['background', sendBackgroundEvent],
])('reports the target of a notification tapped in the %s', async (_, sendEvent) => {
  const { notifier, listener, subscribe } = setUp('android');
  await subscribe();
  await notifier.show(local);
  await sendEvent({
    type: EventType.PRESS,
    detail: { notification: library.displayNotification.mock.lastCall?.[0] },
  });
  expect(listener.mock.calls).toEqual([[target]]);
});

test('ignores a dismissal', async () => {
  const { listener, subscribe } = setUp('android');
  await subscribe();
  await sendBackgroundEvent({ ...press, type: EventType.DISMISSED });
  expect(listener).not.toHaveBeenCalled();
});

test('reports the tap that launched the app, also across a second subscription, once', async () => {
  const { listener, subscribe } = setUp('android', { wasLaunchedByTap: true });
  (await subscribe())();
  await subscribe();
  expect(listener.mock.calls).toEqual([[target]]);
});

test.each(['android', 'ios'] as const)(
  'reports a launching tap that also came as an event once on %s',
  async platform => {
    const { listener, subscribe } = setUp(platform, { wasLaunchedByTap: true });
    await sendBackgroundEvent(press);
    await subscribe();
    expect(listener.mock.calls).toEqual([[target]]);
  },
);
