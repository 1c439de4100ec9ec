import type { Device } from '../../src/native/device';
import { createWebSocketGateway } from '../../src/lib/push/webSocketGateway';
import { createScopedStorage } from '../../src/lib/scopedStorage';
import type { KeyValueStorage } from '../../src/native/storage';
import { createFakeForegroundService, createScriptedLocationSource } from './gpsFeed';
import { createFakeHealthStore } from './healthStore';
import { createFakeNotifier } from './notifier';
import { createFakePermissions } from './permissions';
import { createPhoneFlag, watchPhone, type Phone } from './phone';
import { createFakePushGateway } from './pushGateway';

/** disk holds both kinds of storage, under the prefixes "app/" and "secure/". */
export function createStandInDevice(
  phone: Phone,
  disk: KeyValueStorage,
  serverUrl: string,
): Device {
  const secureStorage = createScopedStorage(disk, 'secure/');
  return {
    platform: 'android',
    appVersion: 'development',
    serverUrl,
    isTablet: phone.getState().isTablet,
    getLanguageTag: () => phone.getState().languageTag,
    now: () => Date.now() + phone.getState().clockOffsetMs,

    isOnline: createPhoneFlag(phone, 'isOnline'),
    isForeground: createPhoneFlag(phone, 'isForeground'),
    isLowPower: createPhoneFlag(phone, 'isLowPower'),
    isLargeText: createPhoneFlag(phone, 'isLargeText'),

    storage: createScopedStorage(disk, 'app/'),
    secureStorage: {
      ...secureStorage,
      getItem: key =>
        phone.getState().isSecureStorageReadable
          ? secureStorage.getItem(key)
          : Promise.reject(new Error('secure storage is unreadable')),
    },
    permissions: createFakePermissions(phone),
    healthStore: createFakeHealthStore(phone),
    pedometer: {
      subscribe(listener) {
        listener(phone.getState().pedometer);
        return watchPhone(phone, 'pedometer', listener);
      },
    },
    notifier: createFakeNotifier(phone),
    createPushGateway: phone.getState().usesFakePush
      ? ({ notifier }) => createFakePushGateway(phone, notifier)
      : createWebSocketGateway,
    location: createScriptedLocationSource(phone),
    foregroundService: createFakeForegroundService(phone),
    copyText: clipboardText => phone.setState({ clipboardText }),
  };
}
