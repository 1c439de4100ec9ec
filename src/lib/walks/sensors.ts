import { countStepsBetween } from '../../models/pedometerTally';
import type { Fix } from '../../models/walk/fix';
import type { Device } from '../../native/device';
import type { PedometerReading } from '../../native/pedometer';

export interface WalkSensors {
  hasPedometer(): boolean;
  /** Reports fixes, and the steps taken from now on, until the returned function is called. */
  observe(listeners: { onFix(fix: Fix): void; onSteps(stepCount: number): void }): () => void;
}

export function createWalkSensors(
  { location, pedometer }: Pick<Device, 'location' | 'pedometer'>,
  hasPedometer: () => boolean,
): WalkSensors {
  function observeSteps(onSteps: (stepCount: number) => void) {
    let previous: PedometerReading | undefined;
    return pedometer.subscribe(reading => {
      const stepCount = previous ? countStepsBetween(previous, reading) : 0;
      previous = reading;
      if (stepCount > 0) {
        onSteps(stepCount);
      }
    });
  }

  return {
    hasPedometer,
    observe({ onFix, onSteps }) {
      const stopFixes = location.subscribe(onFix);
      const stopSteps = hasPedometer() ? observeSteps(onSteps) : undefined;
      return () => {
        stopFixes();
        stopSteps?.();
      };
    },
  };
}
