import { Platform } from 'react-native';
import { getDeviceId, hasSystemFeatureSync, isTablet } from 'react-native-device-info';

import { detectTablet } from './tablet';

jest.mock('react-native-device-info', () => ({
  getDeviceId: jest.fn(),
  hasSystemFeatureSync: jest.fn(),
  isTablet: jest.fn(),
}));

test.each([
  ['iPad14,1', true],
  ['iPhone17,3', false],
])('on iOS, model %s is a tablet: %s', (deviceId, expected) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(isTablet).mockReturnValue(false);
  jest.mocked(getDeviceId).mockReturnValue(deviceId);
  expect(detectTablet()).toBe(expected);
});

test.each([
  { isLarge: true, hasHinge: false, expected: true },
  { isLarge: true, hasHinge: true, expected: false },
  { isLarge: false, hasHinge: false, expected: false },
])(
  'on Android, isLarge $isLarge with hasHinge $hasHinge is a tablet: $expected',
  ({ isLarge, hasHinge, expected }) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(isTablet).mockReturnValue(isLarge);
    jest.mocked(hasSystemFeatureSync).mockReturnValue(hasHinge);
    expect(detectTablet()).toBe(expected);
  },
);
