import NetInfo from '@react-native-community/netinfo';
import { AppState, Dimensions, NativeEventEmitter, NativeModules, PixelRatio } from 'react-native';
import { getPowerState } from 'react-native-device-info';
import { createStore } from 'zustand/vanilla';

import type { DeviceFlag } from '../device';

const minLargeFontScale = 1.5;

/** observe reports values for the life of the process. Listeners hear only changes. */
function createFlag(
  initialValue: boolean,
  observe: (report: (value: boolean) => void) => void,
): DeviceFlag {
  const store = createStore(() => initialValue);
  observe(value => store.setState(value, true));
  return { get: store.getState, subscribe: listener => store.subscribe(value => listener(value)) };
}

export function createOnlineFlag(serverUrl: string): DeviceFlag {
  // By default the library polls a Google address on iOS. A failed request already tells the
  // app that the server is unreachable, so the poll is off.
  NetInfo.configure({ reachabilityUrl: serverUrl, reachabilityShouldRun: () => false });
  return createFlag(true, report =>
    NetInfo.addEventListener(state => report(state.isConnected !== false)),
  );
}

export function createForegroundFlag(): DeviceFlag {
  // iOS is "inactive" behind a permission prompt or the control center, and the app is still open.
  return createFlag(AppState.currentState !== 'background', report =>
    AppState.addEventListener('change', state => report(state !== 'background')),
  );
}

export function createLowPowerFlag(): DeviceFlag {
  return createFlag(false, report => {
    const refresh = async () => report((await getPowerState()).lowPowerMode === true);
    new NativeEventEmitter(NativeModules.RNDeviceInfo).addListener(
      'RNDeviceInfo_powerStateDidChange',
      refresh,
    );
    // A suspended app misses the event.
    AppState.addEventListener('change', refresh);
    void refresh();
  });
}

export function createLargeTextFlag(): DeviceFlag {
  return createFlag(PixelRatio.getFontScale() >= minLargeFontScale, report =>
    Dimensions.addEventListener('change', ({ window }) =>
      report(window.fontScale >= minLargeFontScale),
    ),
  );
}
