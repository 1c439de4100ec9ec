import type { PermissionStatus } from './permissions';

interface HealthTotals {
  steps: number;
  /** Zero when the store has no distance. */
  distanceM: number;
}

/** HealthKit or Health Connect. */
export interface HealthStore {
  checkAccess(): Promise<PermissionStatus>;
  requestAccess(): Promise<void>;
  /** Opens the place where access is changed, or where the store is installed. */
  openSettings(): Promise<void>;
  /**
   * Returns the totals from startMs up to endMs, without duplicates or entries typed by hand.
   * Rejects when the store cannot be read.
   */
  readTotals(startMs: number, endMs: number): Promise<HealthTotals>;
}
