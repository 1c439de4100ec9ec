import type { PermissionStatus as LibraryStatus } from 'react-native-permissions';

import type { Permissions } from '../permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('../specs/NativePedometer', () => ({ isAvailable: jest.fn(() => true) }));

const coarseLocation = 'android.permission.ACCESS_COARSE_LOCATION';
const fineLocation = 'android.permission.ACCESS_FINE_LOCATION';

/** The adapter reads the platform when it loads. A permission missing from statuses does not exist. */
function loadAdapter(platform: 'ios' | 'android', statuses: Record<string, LibraryStatus>) {
  jest.resetModules();
  jest.replaceProperty(require('react-native').Platform, 'OS', platform);
  const library = require('react-native-permissions');
  library.check.mockImplementation(async (name: string) => statuses[name] ?? 'unavailable');
  const permissions: Permissions = require('./permissions').permissions;
  return { permissions, library, nativePedometer: require('../specs/NativePedometer') };
}

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
] as const)("reports the library's %s as %s", async (libraryStatus, expected) => {
  const { permissions } = loadAdapter('ios', { 'ios.permission.CAMERA': libraryStatus });
  expect(await permissions.check('camera')).toBe(expected);
});

test('motion is unavailable without a step sensor', async () => {
  const { permissions, nativePedometer } = loadAdapter('android', {});
  nativePedometer.isAvailable.mockReturnValue(false);
  expect(await permissions.check('motion')).toBe('unavailable');
});

test('motion needs no permission before Android 10', async () => {
  const { permissions } = loadAdapter('android', {});
  expect(await permissions.check('motion')).toBe('granted');
});

test('background location follows location before Android 10', async () => {
  const { permissions } = loadAdapter('android', { [coarseLocation]: 'granted' });
  expect(await permissions.check('backgroundLocation')).toBe('granted');
});

test('Android requests precise and approximate location together', async () => {
  const { permissions, library } = loadAdapter('android', {});
  await permissions.request('location');
  expect(library.requestMultiple).toHaveBeenCalledWith([fineLocation, coarseLocation]);
});

test('approximate location on Android is not precise', async () => {
  const { permissions } = loadAdapter('android', {
    [coarseLocation]: 'granted',
    [fineLocation]: 'denied',
  });
  expect(await permissions.isLocationPrecise()).toBe(false);
});
