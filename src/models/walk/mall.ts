import { isGenuineFix, type Fix } from './fix';
import { measureDistanceToPolygonM, type Position } from './geometry';

/** Indoor fixes are coarse, but a cell-tower fix of several kilometers would reach any mall in town. */
const maxAccuracyM = 200;
const exitMarginM = 30;
const exitDelayMs = 60_000;

type MallPresence = 'inside' | 'outside' | 'unknown';

function measureClearanceM(fix: Fix, boundary: Position[]): number {
  return measureDistanceToPolygonM(fix.position, boundary) - fix.accuracyM;
}

/** A resident is inside when the fix's accuracy circle reaches the boundary. */
export function getMallPresence(fix: Fix, boundary: Position[]): MallPresence {
  if (!isGenuineFix(fix)) {
    return 'unknown';
  }
  if (measureClearanceM(fix, boundary) > 0) {
    return 'outside';
  }
  return fix.accuracyM <= maxAccuracyM ? 'inside' : 'unknown';
}

/**
 * Returns the time since which every conclusive fix has been well clear of the
 * boundary, or null while the resident may be inside.
 */
export function trackMallExit(
  outsideSinceMs: number | null,
  fix: Fix,
  boundary: Position[],
): number | null {
  if (getMallPresence(fix, boundary) === 'unknown') {
    return outsideSinceMs;
  }
  return measureClearanceM(fix, boundary) > exitMarginM ? (outsideSinceMs ?? fix.timeMs) : null;
}

export function hasLeftMall(
  outsideSinceMs: number | null,
  fix: Fix,
  boundary: Position[],
): boolean {
  return (
    outsideSinceMs !== null &&
    fix.timeMs - outsideSinceMs >= exitDelayMs &&
    getMallPresence(fix, boundary) === 'outside'
  );
}

/** All times are `HH:MM`. Hours can pass midnight, and equal times mean open all day. */
export function isMallOpen(
  { opensAt, closesAt }: { opensAt: string; closesAt: string },
  timeOfDay: string,
): boolean {
  return opensAt < closesAt
    ? timeOfDay >= opensAt && timeOfDay < closesAt
    : timeOfDay >= opensAt || timeOfDay < closesAt;
}
