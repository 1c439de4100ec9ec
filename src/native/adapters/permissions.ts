import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type Permission,
} from 'react-native-permissions';

import type { Permissions, PermissionStatus, SystemPermission } from '../permissions';
import NativePedometer from '../specs/NativePedometer';

const { ANDROID, IOS } = PERMISSIONS;
const isAndroid = Platform.OS === 'android';

const nativePermissions: Record<Exclude<SystemPermission, 'notifications'>, Permission> = {
  motion: isAndroid ? ANDROID.ACTIVITY_RECOGNITION : IOS.MOTION,
  // Coarse location is granted with either of Android's two choices.
  location: isAndroid ? ANDROID.ACCESS_COARSE_LOCATION : IOS.LOCATION_WHEN_IN_USE,
  backgroundLocation: isAndroid ? ANDROID.ACCESS_BACKGROUND_LOCATION : IOS.LOCATION_ALWAYS,
  camera: isAndroid ? ANDROID.CAMERA : IOS.CAMERA,
};

// The library's "denied" means that a prompt can still be shown.
const statuses = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'unavailable',
} as const;

async function checkPermission(name: SystemPermission): Promise<PermissionStatus> {
  if (name === 'notifications') {
    return statuses[(await checkNotifications()).status];
  }
  if (name === 'motion' && !NativePedometer.isAvailable()) {
    return 'unavailable';
  }
  const status = statuses[await check(nativePermissions[name])];
  // Before Android 10 these two permissions do not exist, because they are not required.
  if (isAndroid && status === 'unavailable') {
    if (name === 'motion') {
      return 'granted';
    }
    if (name === 'backgroundLocation') {
      return checkPermission('location');
    }
  }
  return status;
}

export const permissions: Permissions = {
  check: checkPermission,

  async request(name) {
    if (name === 'notifications') {
      await requestNotifications(['alert', 'sound']);
    } else if (name === 'location' && isAndroid) {
      // Android 12 and later offer precise location only when both are requested together.
      await requestMultiple([ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]);
    } else {
      await request(nativePermissions[name]);
    }
  },

  isLocationPrecise: async () =>
    isAndroid
      ? (await check(ANDROID.ACCESS_FINE_LOCATION)) === 'granted'
      : (await checkLocationAccuracy()) === 'full',

  openSettings: () => openSettings('application'),
};
