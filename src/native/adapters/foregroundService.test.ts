import notifee from '@notifee/react-native';
import { Platform } from 'react-native';

import { createForegroundService } from './foregroundService';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const text = { channelName: 'Walks', title: 'Walk in progress', body: 'Tap to pause or stop.' };
const locationServiceType = 8;

beforeEach(() => jest.clearAllMocks());

it('starts a service of the location type on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createForegroundService().start(text);
  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [locationServiceType],
  });
});

it('shows no notification on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await createForegroundService().start(text);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('finishes its task on stopping', async () => {
  const service = createForegroundService();
  const task = jest.mocked(notifee.registerForegroundService).mock.lastCall?.[0]({});
  await service.stop();
  await expect(task).resolves.toBeUndefined();
});
