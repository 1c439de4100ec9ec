import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';

import type { Fix } from '../../models/walk/fix';
import type { LocationSource } from '../location';

const watchOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  maximumAge: 0,
};
const maxFixAgeMs = 10_000;

/** The library sends `mocked` but does not declare it. */
function toFix({ coords, timestamp, mocked }: GeolocationResponse & { mocked?: boolean }): Fix {
  return {
    timeMs: timestamp,
    position: [coords.longitude, coords.latitude],
    accuracyM: coords.accuracy,
    // iOS reports an unknown speed as -1.
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    isMocked: mocked === true,
  };
}

/** iOS starts with its cached position, whatever maximumAge says. Android's timestamps need not match Date.now. */
function isCached({ timestamp }: GeolocationResponse): boolean {
  return Platform.OS === 'ios' && Date.now() - timestamp > maxFixAgeMs;
}

export function createLocationSource(): LocationSource {
  // All listeners share one watch, because the library reuses the ID of a watch that is still active.
  const listeners = new Set<(fix: Fix) => void>();
  let watchId = 0;
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    // The fused provider also works indoors. The library uses plain GPS on a phone without it.
    locationProvider: 'playServices',
  });

  function handlePosition(response: GeolocationResponse) {
    if (!isCached(response)) {
      listeners.forEach(listener => listener(toFix(response)));
    }
  }

  return {
    subscribe(listener) {
      if (listeners.size === 0) {
        // An error means that there is no position for now, which listeners see as a signal gap.
        watchId = Geolocation.watchPosition(handlePosition, () => {}, watchOptions);
      }
      listeners.add(listener);
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) {
          Geolocation.clearWatch(watchId);
        }
      };
    },
    isEnabled: isLocationEnabled,
    openSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
