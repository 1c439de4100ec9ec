import type { Schemas } from '../../api/types';
import { addReading, emptyTally } from '../../models/pedometerTally';
import type { Device } from '../../native/device';
import type { KeyValueStorage } from '../../native/storage';
import { createStoredValue } from '../../stores/storedValue';
import type { ProgramClock } from '../programClock';

const firstReadingTimeoutMs = 2000;

export type PedometerCounter = ReturnType<typeof createPedometerCounter>;

/** Turns the motion sensor's running total into steps per date. */
export function createPedometerCounter(
  { pedometer, platform, isForeground }: Pick<Device, 'pedometer' | 'platform' | 'isForeground'>,
  clock: ProgramClock,
  storage: KeyValueStorage,
) {
  const tally = createStoredValue(storage, 'pedometer', emptyTally);

  /** Adds every reading to the tally until the returned function is called. */
  function observe(onReading?: () => void): () => void {
    let isContinuous = false;
    return pedometer.subscribe(reading => {
      const context = {
        timeMs: clock.now(),
        utcOffsetMinutes: clock.getUtcOffsetMinutes(),
        isContinuous,
      };
      isContinuous = true;
      void tally.update(addReading(tally.getState(), reading, context));
      onReading?.();
    });
  }

  async function takeReading(): Promise<void> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopObserving: (() => void) | undefined;
    await new Promise<void>(resolve => {
      timer = setTimeout(resolve, firstReadingTimeoutMs);
      stopObserving = observe(resolve);
    });
    clearTimeout(timer);
    stopObserving?.();
  }

  return {
    tally,
    observe,

    /** Takes one reading, which catches up with the steps since the app last ran. */
    async sample(): Promise<void> {
      const firstReading = takeReading();
      // In the background Android may withhold readings and also stops timers, so the wait could
      // last until the app is opened. A reading that does arrive is counted by the next sync.
      if (platform === 'ios' || isForeground.get()) {
        await firstReading;
      }
    },

    getCount(
      date: string,
      { includesEstimate }: { includesEstimate: boolean },
    ): Schemas['StepCount'] {
      const { stepsByDate, estimatedStepsByDate } = tally.getState();
      const estimatedSteps = includesEstimate ? (estimatedStepsByDate[date] ?? 0) : 0;
      return { date, steps: (stepsByDate[date] ?? 0) + estimatedSteps, source: 'pedometer' };
    },
  };
}
