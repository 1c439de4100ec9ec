import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '../i18n/format';
import { useServices } from './services';

const tickIntervalMs = 10_000;

/** Renders again when the value derived from the program time changes. */
export function useClockValue<Value extends string | number | boolean>(derive: () => Value): Value {
  const { clock, device } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, tickIntervalMs);
      const subscriptions = [clock.subscribe(onChange), device.isForeground.subscribe(onChange)];
      return () => {
        clearInterval(timer);
        subscriptions.forEach(unsubscribe => unsubscribe());
      };
    },
    [clock, device],
  );
  return useSyncExternalStore(subscribe, derive);
}

/** Today's date in the program time zone. It changes at midnight. */
export function useToday(): string {
  return useClockValue(useServices().clock.getToday);
}

export function useFormatter(): Formatter {
  const { clock } = useServices();
  const { language } = useTranslation().i18n;
  const utcOffsetMinutes = useSyncExternalStore(clock.subscribe, clock.getUtcOffsetMinutes);
  return useMemo(() => createFormatter(language, utcOffsetMinutes), [language, utcOffsetMinutes]);
}
