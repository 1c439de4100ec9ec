import { measureDistanceM, type Position } from './geometry';

/** One location reading. */
export interface Fix {
  timeMs: number;
  position: Position;
  /** Radius of the uncertainty circle. */
  accuracyM: number;
  /** Null when the receiver reports no speed. */
  speedMps: number | null;
  isMocked: boolean;
}

const maxAccuracyM = 10;
const maxSpeedMps = 50;

/** False for a mocked fix and for the values that receivers report when they have no position. */
export function isGenuineFix({ position, accuracyM, isMocked }: Fix): boolean {
  const [longitude, latitude] = position;
  return (
    !isMocked &&
    accuracyM >= 0 &&
    Math.abs(longitude) <= 180 &&
    Math.abs(latitude) <= 90 &&
    (longitude !== 0 || latitude !== 0)
  );
}

/** Whether `fix` is accurate enough for a route and its distance. */
export function isUsableFix(fix: Fix): boolean {
  return isGenuineFix(fix) && fix.accuracyM <= maxAccuracyM;
}

/** Whether `fix` is not later than `previous`, or too far from it for the time between them. */
export function isJump(previous: Fix, fix: Fix): boolean {
  const elapsedS = (fix.timeMs - previous.timeMs) / 1000;
  const distanceM = measureDistanceM(previous.position, fix.position);
  return elapsedS <= 0 || distanceM > maxSpeedMps * elapsedS;
}
