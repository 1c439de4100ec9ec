import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { isAllowed } from '../lib/permissions';
import { isGenuineFix, isUsableFix, type Fix } from '../models/walk/fix';
import { signalTimeoutMs } from '../models/walk/tracker';
import { usePermissionStatus } from './permissions';
import { useDeviceFlag, useServices } from './services';

export type LocationAccess = 'checking' | 'servicesOff' | 'denied' | 'approximate' | 'ready';
export type GpsSignal = 'searching' | 'weak' | 'good';

export interface LocationState {
  access: LocationAccess;
  signal: GpsSignal;
  /** The latest genuine fix of any accuracy. */
  fix?: Fix;
}

// Neither setting has a change event, and Android's quick settings leave the app in the foreground.
const accessPollIntervalMs = 2000;
/** Indoors, fixes can be half a minute apart. */
const fixTimeoutMs = 60_000;

function useLocationAccess(isVisible: boolean): LocationAccess {
  const { location, permissions } = useServices().device;
  const status = usePermissionStatus('location');
  const [access, setAccess] = useState<LocationAccess>('checking');

  useEffect(() => {
    if (!isVisible || !status) {
      return undefined;
    }
    async function checkAccess(): Promise<LocationAccess> {
      if (!(await location.isEnabled())) {
        return 'servicesOff';
      }
      if (!isAllowed(status)) {
        return 'denied';
      }
      return (await permissions.isLocationPrecise()) ? 'ready' : 'approximate';
    }
    // A failed check keeps the previous result until the next one.
    const refresh = () => checkAccess().then(setAccess, () => {});
    void refresh();
    const timer = setInterval(refresh, accessPollIntervalMs);
    return () => clearInterval(timer);
  }, [isVisible, status, location, permissions]);

  return access;
}

/** The latest fix that passes isAccepted, until it is timeoutMs old. */
function useRecentFix(isEnabled: boolean, isAccepted: (fix: Fix) => boolean, timeoutMs: number) {
  const { location } = useServices().device;
  const [recentFix, setRecentFix] = useState<Fix>();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = location.subscribe(fix => {
      if (isAccepted(fix)) {
        setRecentFix(fix);
        clearTimeout(timer);
        timer = setTimeout(() => setRecentFix(undefined), timeoutMs);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      setRecentFix(undefined);
    };
  }, [isEnabled, isAccepted, timeoutMs, location]);

  return recentFix;
}

/** Watches the phone's position while the calling screen is visible. */
export function useLocationState(): LocationState {
  const isFocused = useIsFocused();
  const isVisible = useDeviceFlag('isForeground') && isFocused;
  const access = useLocationAccess(isVisible);
  const isEnabled = isVisible && access === 'ready';
  const fix = useRecentFix(isEnabled, isGenuineFix, fixTimeoutMs);
  const usableFix = useRecentFix(isEnabled, isUsableFix, signalTimeoutMs);
  if (usableFix) {
    return { access, signal: 'good', fix: usableFix };
  }
  return { access, signal: fix ? 'weak' : 'searching', fix };
}
