import { msPerMinute, toDate } from '../models/dates';
import type { Device } from '../native/device';
import { createStoredValue } from '../stores/storedValue';

// The header has whole seconds and arrives late, so a smaller difference is noise.
const skewToleranceMs = 5000;
const saveIntervalMs = 3_600_000;
const tokyoOffsetMinutes = 540;

export type ProgramClock = ReturnType<typeof createProgramClock>;

/** The server's time and the program time zone, as last reported. It keeps running offline. */
export function createProgramClock(device: Pick<Device, 'now' | 'storage'>) {
  const store = createStoredValue(device.storage, 'clock', {
    skewMs: 0,
    lastServerMs: 0,
    utcOffsetMinutes: tokyoOffsetMinutes,
  });
  const estimateServerMs = () => device.now() + store.getState().skewMs;
  const getUtcOffsetMinutes = () => store.getState().utcOffsetMinutes;
  /** Replaces skewMs while the phone's clock is set back, so that walks keep their duration. */
  let fallbackSkewMs = -Infinity;

  // A phone clock that was reset while offline must not date steps years ago.
  function now(): number {
    const { skewMs, lastServerMs } = store.getState();
    const phoneMs = device.now();
    if (phoneMs + skewMs >= lastServerMs) {
      return phoneMs + skewMs;
    }
    fallbackSkewMs = Math.max(fallbackSkewMs, lastServerMs - phoneMs);
    return phoneMs + fallbackSkewMs;
  }

  return {
    load: store.load,
    subscribe: store.subscribe,
    now,
    getUtcOffsetMinutes,
    /** Converts a recent Date.now() value, such as a library's timestamp, to program time. */
    convertSystemTime: (systemMs: number) => now() - (Date.now() - systemMs),
    getToday: () => toDate(now(), getUtcOffsetMinutes()),

    /** serverTime is RFC 3339 with the program zone's offset. */
    synchronize(serverTime: string) {
      const serverMs = Date.parse(serverTime);
      const wallClockMs = Date.parse(`${serverTime.slice(0, 'YYYY-MM-DDTHH:mm:ss'.length)}Z`);
      const utcOffsetMinutes = Math.round((wallClockMs - serverMs) / msPerMinute);
      if (
        Math.abs(serverMs - estimateServerMs()) > skewToleranceMs ||
        Math.abs(serverMs - store.getState().lastServerMs) > saveIntervalMs ||
        utcOffsetMinutes !== getUtcOffsetMinutes()
      ) {
        fallbackSkewMs = -Infinity;
        void store.update({
          skewMs: serverMs - device.now(),
          lastServerMs: serverMs,
          utcOffsetMinutes,
        });
      }
    },
  };
}
