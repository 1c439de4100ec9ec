import type { EventSubscription } from 'react-native';

import type { Pedometer, PedometerReading } from '../pedometer';
import NativePedometer from '../specs/NativePedometer';

/** Shares the one native sensor among listeners, and runs it only while there is one. */
export function createPedometer(): Pedometer {
  const listeners = new Set<(reading: PedometerReading) => void>();
  let subscription: EventSubscription | undefined;
  let lastReading: PedometerReading | undefined;

  function relayReading(reading: PedometerReading) {
    lastReading = reading;
    listeners.forEach(listener => listener(reading));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (!subscription) {
        subscription = NativePedometer.onReading(relayReading);
        NativePedometer.start();
      } else if (lastReading) {
        listener(lastReading);
      }
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) {
          NativePedometer.stop();
          subscription?.remove();
          subscription = undefined;
          lastReading = undefined;
        }
      };
    },
  };
}
