import type { HealthStore } from './healthStore';
import type { ForegroundService, LocationSource } from './location';
import type { Notifier } from './notifier';
import type { Pedometer } from './pedometer';
import type { Permissions } from './permissions';
import type { PushGateway } from './pushGateway';
import type { KeyValueStorage, SecureStorage } from './storage';

/** A changing fact about the phone. */
export interface DeviceFlag {
  get(): boolean;
  subscribe(listener: (value: boolean) => void): () => void;
}

/** Everything that the app needs from the phone. The entry point supplies it. */
export interface Device {
  platform: 'ios' | 'android';
  appVersion: string;
  serverUrl: string;
  isTablet: boolean;
  /** The phone's preferred language, as a BCP 47 tag. */
  getLanguageTag(): string;
  /** The phone's own clock in epoch milliseconds. It may be wrong: date things with ProgramClock. */
  now(): number;

  isOnline: DeviceFlag;
  isForeground: DeviceFlag;
  isLowPower: DeviceFlag;
  /** The text size setting is 150% or more. */
  isLargeText: DeviceFlag;

  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  permissions: Permissions;
  healthStore: HealthStore;
  pedometer: Pedometer;
  location: LocationSource;
  foregroundService: ForegroundService;
  notifier: Notifier;
  createPushGateway(device: Device, sessionToken: string): PushGateway;
  copyText(text: string): void;
}
