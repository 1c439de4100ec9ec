import type { Schemas } from '../../src/api/types';
import { toDate } from '../../src/models/dates';

export const utcOffsetMinutes = 540;

export interface FakeResident {
  token: string;
  profile: Schemas['Profile'];
  days: Schemas['DailyActivity'][];
  /** Ledger entries other than step points, which are derived from days. */
  pointLines: Schemas['PointHistoryLine'][];
}

export class FakeState {
  clockOffsetMs = 0;
  residents: FakeResident[] = [];
  revokedTokens = new Set<string>();
  resultsByIdempotencyKey = new Map<string, unknown>();

  now(): number {
    return Date.now() + this.clockOffsetMs;
  }

  getToday(): string {
    return toDate(this.now(), utcOffsetMinutes);
  }
}

/** Returns a getter for a resource's own state, created on first use for each resident or backend. */
export function defineSlice<Slice>(
  create: () => Slice,
): (owner: FakeResident | FakeState) => Slice {
  const slices = new WeakMap<object, Slice>();
  return owner => {
    const slice = slices.get(owner) ?? create();
    slices.set(owner, slice);
    return slice;
  };
}
