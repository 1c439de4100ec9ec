import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';

import { createLocationSource } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({}));

const coords = {
  latitude: 35.7,
  longitude: 139.48,
  accuracy: 5,
  speed: -1,
  altitude: 0,
  altitudeAccuracy: 0,
  heading: 0,
};

function emitPosition(response: GeolocationResponse & { mocked?: boolean }) {
  jest.mocked(Geolocation.watchPosition).mock.lastCall?.[0](response);
}

beforeEach(() => jest.clearAllMocks());

it('converts a position to a fix', () => {
  const listener = jest.fn();
  const timestamp = Date.now();
  createLocationSource().subscribe(listener);
  emitPosition({ coords, timestamp, mocked: true });
  expect(listener).toHaveBeenCalledWith({
    timeMs: timestamp,
    position: [139.48, 35.7],
    accuracyM: 5,
    speedMps: null,
    isMocked: true,
  });
});

it('drops the cached position that iOS sends first', () => {
  const listener = jest.fn();
  createLocationSource().subscribe(listener);
  emitPosition({ coords, timestamp: Date.now() - 300_000 });
  expect(listener).not.toHaveBeenCalled();
});

it('keeps one watch until its last listener has left', () => {
  const source = createLocationSource();
  const stopFirst = source.subscribe(jest.fn());
  const stopSecond = source.subscribe(jest.fn());
  stopFirst();
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  stopSecond();
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
