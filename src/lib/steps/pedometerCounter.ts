import type { Schemas } from '../../api/types';
import { addReading, emptyTally } from '../../models/pedometerTally';
import type { Pedometer } from '../../native/pedometer';
import type { KeyValueStorage } from '../../native/storage';
import { createStoredValue } from '../../stores/storedValue';
import type { ProgramClock } from '../programClock';

const firstReadingTimeoutMs = 2000;

export type PedometerCounter = ReturnType<typeof createPedometerCounter>;

/** Turns the motion sensor's running total into steps per date. */
export function createPedometerCounter(
  pedometer: Pedometer,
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

  return {
    tally,
    observe,

    /** Takes one reading, which catches up with the steps since the app last ran. */
    async sample(): Promise<void> {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let stopObserving: (() => void) | undefined;
      await new Promise<void>(resolve => {
        timer = setTimeout(resolve, firstReadingTimeoutMs);
        stopObserving = observe(resolve);
      });
      clearTimeout(timer);
      stopObserving?.();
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
