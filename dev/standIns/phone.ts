import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Schemas } from '../../src/api/types';
import type { PermissionName } from '../../src/lib/permissions';
import type { Fix } from '../../src/models/walk/fix';
import type { DeviceFlag } from '../../src/native/device';
import type { LocalNotification, NotificationTarget } from '../../src/native/notifier';
import type { PedometerReading } from '../../src/native/pedometer';
import type { PermissionStatus } from '../../src/native/permissions';

/** The simulated phone that the stand-ins read. The preview's panel and the tests change it. */
export interface PhoneState {
  languageTag: string;
  isTablet: boolean;
  isOnline: boolean;
  isForeground: boolean;
  isLowPower: boolean;
  isLargeText: boolean;
  /** Added to the real time. */
  clockOffsetMs: number;
  /** A permission that is not listed has not been asked. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  /** How the next permission prompt is answered. */
  promptAnswer: 'granted' | 'denied';
  isLocationPrecise: boolean;
  isLocationEnabled: boolean;
  fix: Fix | null;
  /** Null while no foreground service runs. */
  foregroundServiceTitle: string | null;
  settingsOpenCount: number;
  healthSamples: { time: string; steps: number; distanceM?: number }[];
  isHealthStoreReadable: boolean;
  isSecureStorageReadable: boolean;
  pedometer: PedometerReading;
  clipboardText: string;
  hasCamera: boolean;
  /** Empty while the camera sees no QR code. */
  qrPayloadInView: string;
  /** The notification tray, newest first. */
  notifications: LocalNotification[];
  scheduledNotifications: (LocalNotification & { delayMs: number })[];
  /** A tap that the app has not received yet. */
  tappedTarget?: NotificationTarget;
  /** False selects the production WebSocket gateway, which needs the Go server. */
  usesFakePush: boolean;
  /** The fake gateway's latest message. */
  pushedMessage?: Schemas['LiveMessage'];
}

export type Phone = StoreApi<PhoneState>;

export const allPermissionsGranted: PhoneState['permissions'] = {
  health: 'granted',
  motion: 'granted',
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  camera: 'granted',
};

export function createPhone(overrides: Partial<PhoneState> = {}): Phone {
  return createStore<PhoneState>(() => ({
    languageTag: 'en',
    isTablet: false,
    isOnline: true,
    isForeground: true,
    isLowPower: false,
    isLargeText: false,
    clockOffsetMs: 0,
    permissions: {},
    promptAnswer: 'granted',
    isLocationPrecise: true,
    isLocationEnabled: true,
    fix: null,
    foregroundServiceTitle: null,
    settingsOpenCount: 0,
    healthSamples: [],
    isHealthStoreReadable: true,
    isSecureStorageReadable: true,
    pedometer: { totalSteps: 0, counterId: 'boot-1' },
    clipboardText: '',
    hasCamera: true,
    qrPayloadInView: '',
    notifications: [],
    scheduledNotifications: [],
    usesFakePush: true,
    ...overrides,
  }));
}

export function watchPhone<Key extends keyof PhoneState>(
  phone: Phone,
  key: Key,
  listener: (value: PhoneState[Key]) => void,
): () => void {
  return phone.subscribe((current, previous) => {
    if (current[key] !== previous[key]) {
      listener(current[key]);
    }
  });
}

export function createPhoneFlag(
  phone: Phone,
  key: 'isOnline' | 'isForeground' | 'isLowPower' | 'isLargeText',
): DeviceFlag {
  return {
    get: () => phone.getState()[key],
    subscribe: listener => watchPhone(phone, key, listener),
  };
}

export function addPedometerSteps(phone: Phone, steps: number): void {
  phone.setState(({ pedometer }) => ({
    pedometer: { ...pedometer, totalSteps: pedometer.totalSteps + steps },
  }));
}
