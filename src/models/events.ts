import type { Schemas } from '../api/types';

export type EventStatus = 'upcoming' | 'open' | 'ended' | 'cancelled' | 'checkedIn';

type Period = Pick<Schemas['Event'], 'startsAt' | 'endsAt'>;

export function hasStarted(event: Period, nowMs: number): boolean {
  return nowMs >= Date.parse(event.startsAt);
}

export function hasEnded(event: Period, nowMs: number): boolean {
  return nowMs >= Date.parse(event.endsAt);
}

/** What the resident sees. The server decides whether a check-in succeeds. */
export function getEventStatus(
  event: Period & Pick<Schemas['Event'], 'cancelled' | 'checkedIn'>,
  nowMs: number,
): EventStatus {
  if (event.checkedIn) {
    return 'checkedIn';
  }
  if (event.cancelled) {
    return 'cancelled';
  }
  if (hasEnded(event, nowMs)) {
    return 'ended';
  }
  return hasStarted(event, nowMs) ? 'open' : 'upcoming';
}
