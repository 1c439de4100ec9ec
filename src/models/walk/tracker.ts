import { isJump, isUsableFix, type Fix } from './fix';
import { measureDistanceM } from './geometry';
import { countGap, countLeg, countSteps, createOdometer, type Odometer } from './odometer';
import { toRoutePoints, type RoutePoint } from './route';
import { extendSpan, getFinalLeg, startSpan, type Leg, type Span } from './span';

/** Turns fixes and steps into a distance and route points. Its size does not grow with the walk. */
export interface Tracker {
  odometer: Odometer;
  span: Span | null;
  consecutiveJumpCount: number;
}

interface TrackerUpdate {
  tracker: Tracker;
  points: RoutePoint[];
}

/** A longer time without a usable fix is a signal gap. */
export const signalTimeoutMs = 12_000;
/** After this many jumps in a row, the fix that they are compared with is the wrong one. */
const maxConsecutiveJumps = 5;
/** Without a pedometer, a gap counts as a straight line, unless it was crossed faster than this. */
const maxGapSpeedMps = 5;

export function createTracker(strideM: number, hasPedometer: boolean): Tracker {
  return {
    odometer: createOdometer(strideM, hasPedometer),
    span: null,
    consecutiveJumpCount: 0,
  };
}

export function trackSteps(tracker: Tracker, stepCount: number): Tracker {
  return { ...tracker, odometer: countSteps(tracker.odometer, stepCount) };
}

export function trackFix(tracker: Tracker, fix: Fix): TrackerUpdate {
  const { span, odometer, consecutiveJumpCount } = tracker;
  if (!isUsableFix(fix)) {
    return { tracker, points: [] };
  }
  if (span && isJump(span.lastFix, fix)) {
    return consecutiveJumpCount < maxConsecutiveJumps
      ? {
          tracker: {
            ...tracker,
            consecutiveJumpCount: consecutiveJumpCount + 1,
          },
          points: [],
        }
      : breakSpan(tracker, startSpan(fix));
  }
  if (!span || !canExtendSpan(span, odometer, fix)) {
    return breakSpan(tracker, startSpan(fix));
  }
  const extended = extendSpan(span, fix);
  return applyLeg(odometer, extended.leg, extended.span);
}

/** Counts what is still pending at a pause or at the end. The next fix starts a new span. */
export function closeTracker(tracker: Tracker, timeMs: number): TrackerUpdate {
  const finalLeg = tracker.span && getFinalLeg(tracker.span);
  if (!finalLeg || !hasSignal(tracker, timeMs)) {
    return breakSpan(tracker, null);
  }
  const { tracker: counted, points } = applyLeg(tracker.odometer, finalLeg, null);
  return { tracker: breakSpan(counted, null).tracker, points };
}

function hasSignal({ span }: Tracker, timeMs: number): boolean {
  return span !== null && timeMs - span.lastFix.timeMs <= signalTimeoutMs;
}

/** The distance so far, including the steps of a gap in progress. */
export function getTrackedDistanceM(tracker: Tracker, timeMs: number): number {
  const { odometer } = tracker;
  return (hasSignal(tracker, timeMs) ? odometer : countGap(odometer)).distanceM;
}

function canExtendSpan({ lastFix }: Span, odometer: Odometer, fix: Fix): boolean {
  const elapsedMs = fix.timeMs - lastFix.timeMs;
  if (elapsedMs <= signalTimeoutMs) {
    return true;
  }
  const gapM = measureDistanceM(lastFix.position, fix.position);
  return !odometer.isPedometerActive && gapM <= (maxGapSpeedMps * elapsedMs) / 1000;
}

function breakSpan(tracker: Tracker, next: Span | null): TrackerUpdate {
  const { odometer, span } = tracker;
  const finalLeg = span ? getFinalLeg(span) : undefined;
  const counted = finalLeg && !odometer.isPedometerActive ? countLeg(odometer, finalLeg) : odometer;
  return {
    tracker: {
      odometer: countGap(counted),
      span: next,
      consecutiveJumpCount: 0,
    },
    points: finalLeg ? toRoutePoints(finalLeg) : [],
  };
}

function applyLeg(odometer: Odometer, leg: Leg | undefined, span: Span | null): TrackerUpdate {
  return {
    tracker: {
      odometer: leg ? countLeg(odometer, leg) : odometer,
      span,
      consecutiveJumpCount: 0,
    },
    points: leg ? toRoutePoints(leg) : [],
  };
}
