import type { Fix } from '../../src/models/walk/fix';
import type { ForegroundService, LocationSource } from '../../src/native/location';
import { addPedometerSteps, watchPhone, type Phone } from './phone';

export type GpsFeed = ReturnType<typeof createGpsFeed>;

const stepsPerSecond = 1.7;

export function createScriptedLocationSource(phone: Phone): LocationSource {
  return {
    subscribe: listener =>
      watchPhone(phone, 'fix', fix => fix && phone.getState().isLocationEnabled && listener(fix)),
    isEnabled: async () => phone.getState().isLocationEnabled,
    openSettings: async () =>
      phone.setState(state => ({ settingsOpenCount: state.settingsOpenCount + 1 })),
  };
}

export function createFakeForegroundService(phone: Phone): ForegroundService {
  return {
    start: async ({ title }) => phone.setState({ foregroundServiceTitle: title }),
    stop: async () => phone.setState({ foregroundServiceTitle: null }),
  };
}

/** Plays fixes to the phone. Each is stamped a second after the last, however fast it is played. */
export function createGpsFeed(phone: Phone) {
  let walkedS = 0;

  function emitFix(fix: Fix) {
    phone.setState(state => ({ fix: { ...fix, timeMs: (state.fix?.timeMs ?? 0) + 1000 } }));
  }

  return {
    stand: (fix: Fix) => emitFix({ ...fix, speedMps: 0 }),
    /** Also adds the steps of a second's walking for each fix. */
    walk(fixes: Fix[]) {
      for (const fix of fixes) {
        walkedS += 1;
        addPedometerSteps(
          phone,
          Math.round(walkedS * stepsPerSecond) - Math.round((walkedS - 1) * stepsPerSecond),
        );
        emitFix(fix);
      }
    },
  };
}
