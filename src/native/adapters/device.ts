import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';

import { createWebSocketGateway } from '../../lib/push/webSocketGateway';
import type { Device } from '../device';
import NativeBuildSettings from '../specs/NativeBuildSettings';
import type { KeyValueStorage } from '../storage';
import {
  createForegroundFlag,
  createLargeTextFlag,
  createLowPowerFlag,
  createOnlineFlag,
} from './flags';
import { createForegroundService } from './foregroundService';
import { healthConnect } from './healthConnect';
import { healthKit } from './healthKit';
import { createLocationSource } from './location';
import { createNotifier } from './notifier';
import { createPedometer } from './pedometer';
import { permissions } from './permissions';
import { secureStorage } from './secureStorage';
import { detectTablet } from './tablet';

function createStorage(): KeyValueStorage {
  const storage = createAsyncStorage('sanpoint');
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
    getMany: keys => storage.getMany(keys),
    removeMany: keys => storage.removeMany(keys),
  };
}

export function createDevice(): Device {
  const serverUrl = NativeBuildSettings.getServerUrl();
  const isIos = Platform.OS === 'ios';
  return {
    platform: isIos ? 'ios' : 'android',
    appVersion: getVersion(),
    serverUrl,
    isTablet: detectTablet(),
    getLanguageTag: () => getLocales()[0]?.languageTag ?? 'ja',
    now: Date.now,

    isOnline: createOnlineFlag(serverUrl),
    isForeground: createForegroundFlag(),
    isLowPower: createLowPowerFlag(),
    isLargeText: createLargeTextFlag(),

    storage: createStorage(),
    secureStorage,
    permissions,
    healthStore: isIos ? healthKit : healthConnect,
    pedometer: createPedometer(),
    location: createLocationSource(),
    foregroundService: createForegroundService(),
    notifier: createNotifier(),
    createPushGateway: createWebSocketGateway,
    copyText: Clipboard.setString,
  };
}
