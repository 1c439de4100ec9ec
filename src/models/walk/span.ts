import type { Fix } from './fix';
import { interpolatePosition, measureDistanceM, type Position } from './geometry';

/**
 * An unbroken run of usable fixes. It is measured in legs between anchors that
 * are further apart than the position error, so jitter adds no length.
 */
export interface Span {
  lastFix: Fix;
  smoothedPosition: Position;
  anchor: Position;
  anchorTimeMs: number;
  legCount: number;
}

export interface Leg {
  from: Position;
  to: Position;
  lengthM: number;
  speedMps: number;
  isFirst: boolean;
}

// Smoothing and long legs suppress noise but cut corners, so both scale with the fix's accuracy.
const smoothingMsPerAccuracyM = 220;
const minAccuracyM = 4;
/** Applies while the receiver's Doppler speed confirms movement. */
const minLegPerAccuracyInMotion = 0.9;
const minSpeedInMotionMps = 0.4;
const minLegPerAccuracy = 1.8;
/** Finite, because some receivers report a speed of zero while moving. */
const minLegAtRestM = 25;
const maxSpeedAtRestMps = 0.2;

export function startSpan(fix: Fix): Span {
  return {
    lastFix: fix,
    smoothedPosition: fix.position,
    anchor: fix.position,
    anchorTimeMs: fix.timeMs,
    legCount: 0,
  };
}

/** Returns the span with `fix` added, and the leg that `fix` completes, if any. */
export function extendSpan(span: Span, fix: Fix): { span: Span; leg?: Leg } {
  const elapsedMs = fix.timeMs - span.lastFix.timeMs;
  const accuracyM = Math.max(fix.accuracyM, minAccuracyM);
  const smoothedPosition = interpolatePosition(
    span.smoothedPosition,
    fix.position,
    1 - Math.exp(-elapsedMs / (smoothingMsPerAccuracyM * accuracyM)),
  );
  const extended = { ...span, lastFix: fix, smoothedPosition };
  const leg = measureLeg(extended, smoothedPosition);
  if (leg.lengthM < getMinLegM(fix.speedMps, accuracyM)) {
    return { span: extended };
  }
  return {
    leg,
    span: {
      ...extended,
      anchor: smoothedPosition,
      anchorTimeMs: fix.timeMs,
      legCount: span.legCount + 1,
    },
  };
}

/** Returns the leg from the anchor to the last fix. A span that never left its first anchor has none. */
export function getFinalLeg(span: Span): Leg | undefined {
  return span.legCount > 0 ? measureLeg(span, span.lastFix.position) : undefined;
}

function measureLeg(span: Span, to: Position): Leg {
  const lengthM = measureDistanceM(span.anchor, to);
  const elapsedS = (span.lastFix.timeMs - span.anchorTimeMs) / 1000;
  return {
    from: span.anchor,
    to,
    lengthM,
    speedMps: elapsedS > 0 ? lengthM / elapsedS : 0,
    isFirst: span.legCount === 0,
  };
}

function getMinLegM(speedMps: number | null, accuracyM: number): number {
  if (speedMps !== null && speedMps >= minSpeedInMotionMps) {
    return minLegPerAccuracyInMotion * accuracyM;
  }
  if (speedMps !== null && speedMps <= maxSpeedAtRestMps) {
    return minLegAtRestM;
  }
  return minLegPerAccuracy * accuracyM;
}
