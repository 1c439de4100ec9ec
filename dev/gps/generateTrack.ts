import type { Fix } from '../../src/models/walk/fix';
import { toPosition, type Offset, type Position } from '../../src/models/walk/geometry';
import { createUniformGenerator } from '../random';

/** How a receiver errs. Errors are standard deviations per axis. */
export interface Reception {
  /** Error that changes over about half a minute. */
  driftM: number;
  /** Error that is independent in each fix. */
  jitterM: number;
  /** The reported accuracy wanders within this range. */
  accuracyRangeM: [min: number, max: number];
}

export const receptions = {
  exact: { driftM: 0, jitterM: 0, accuracyRangeM: [5, 5] },
  openSky: { driftM: 1.5, jitterM: 0.5, accuracyRangeM: [3, 5] },
  suburb: { driftM: 3, jitterM: 1, accuracyRangeM: [5, 10] },
  unfiltered: { driftM: 1, jitterM: 3, accuracyRangeM: [7, 10] },
  trees: { driftM: 5, jitterM: 1.5, accuracyRangeM: [6, 18] },
  urbanCanyon: { driftM: 12, jitterM: 3, accuracyRangeM: [12, 35] },
} satisfies Record<string, Reception>;

export interface TrackOptions {
  /** Meters from `origin`. The track passes each at `speedMps`, then waits there for `waitS`. */
  waypoints: (Offset & { waitS?: number })[];
  reception?: Reception;
  speedMps?: number;
  origin?: Position;
  startTimeMs?: number;
  seed?: number;
}

const trackOrigin: Position = [139.48, 35.7];
const driftRetentionPerS = Math.exp(-1 / 30);

/** Returns one fix a second along the waypoints. Equal options give equal tracks. */
export function generateTrack({
  waypoints,
  reception = receptions.exact,
  speedMps = 1.25,
  origin = trackOrigin,
  startTimeMs = 0,
  seed = 1,
}: TrackOptions): Fix[] {
  const drawNormal = createNormalGenerator(seed);
  const driftX = createDrift(drawNormal);
  const driftY = createDrift(drawNormal);
  const driftAccuracy = createDrift(drawNormal);
  const { driftM, jitterM, accuracyRangeM } = reception;
  const [minAccuracyM, maxAccuracyM] = accuracyRangeM;

  return sampleWaypoints(waypoints, speedMps).map((sample, index) => ({
    timeMs: startTimeMs + index * 1000,
    position: toPosition(origin, {
      x: sample.x + driftM * driftX() + jitterM * drawNormal(),
      y: sample.y + driftM * driftY() + jitterM * drawNormal(),
    }),
    accuracyM:
      minAccuracyM + ((maxAccuracyM - minAccuracyM) * (1 + Math.tanh(driftAccuracy()))) / 2,
    speedMps: Math.abs(sample.speedMps + 0.02 * driftM * drawNormal()),
    isMocked: false,
  }));
}

function sampleWaypoints(waypoints: TrackOptions['waypoints'], speedMps: number) {
  return waypoints.flatMap((to, index) => {
    const from = waypoints[index - 1] ?? to;
    const lengthM = Math.hypot(to.x - from.x, to.y - from.y);
    const durationS = Math.max(Math.round(lengthM / speedMps), 1);
    const moving = Array.from({ length: durationS }, (_, second) => ({
      x: from.x + ((to.x - from.x) * (second + 1)) / durationS,
      y: from.y + ((to.y - from.y) * (second + 1)) / durationS,
      speedMps: lengthM / durationS,
    }));
    const waiting = Array.from({ length: to.waitS ?? 0 }, () => ({
      ...to,
      speedMps: 0,
    }));
    return [...moving, ...waiting];
  });
}

/** A first-order autoregressive process with a standard deviation of 1. */
function createDrift(drawNormal: () => number): () => number {
  let value = drawNormal();
  return () => {
    value = driftRetentionPerS * value + Math.sqrt(1 - driftRetentionPerS ** 2) * drawNormal();
    return value;
  };
}

/** The Box-Muller transform of a uniform generator. */
function createNormalGenerator(seed: number): () => number {
  const drawUniform = createUniformGenerator(seed);
  return () => Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
}
