import type { Fix } from './fix';
import type { Position } from './geometry';
import { trackMallExit } from './mall';
import type { RoutePoint } from './route';
import {
  closeTracker,
  createTracker,
  getTrackedDistanceM,
  trackFix,
  trackSteps,
  type Tracker,
} from './tracker';

export type PauseReason = 'manual' | 'background' | 'idle' | 'interruption';

export interface WalkMall {
  id: string;
  boundary: Position[];
}

/** A walk in progress, without its route. It is plain JSON of constant size. */
export interface ActiveWalk {
  id: string;
  mall: WalkMall | null;
  /** Null while recording. */
  pauseReason: PauseReason | null;
  startedAtMs: number;
  /** The time up to which `durationMs` is counted. */
  updatedAtMs: number;
  durationMs: number;
  movedAtMs: number;
  steps: number;
  tracker: Tracker;
  /** Fix time minus app time: a receiver stamps fixes with its own clock. */
  fixClockOffsetMs: number;
  outsideMallSinceMs: number | null;
}

export interface WalkUpdate {
  walk: ActiveWalk;
  points: RoutePoint[];
}

export interface WalkOptions {
  id: string;
  mall: WalkMall | null;
  strideM: number;
  hasPedometer: boolean;
}

/** A forgotten walk would drain the battery and record the resident's home. */
const idleTimeoutMs = 30 * 60_000;

export function startWalk(options: WalkOptions, nowMs: number): ActiveWalk {
  return {
    id: options.id,
    mall: options.mall,
    pauseReason: null,
    startedAtMs: nowMs,
    updatedAtMs: nowMs,
    durationMs: 0,
    movedAtMs: nowMs,
    steps: 0,
    tracker: createTracker(options.strideM, options.hasPedometer),
    fixClockOffsetMs: 0,
    outsideMallSinceMs: null,
  };
}

export function addFix(walk: ActiveWalk, fix: Fix, nowMs: number): WalkUpdate {
  const { tracker, points } = trackFix(walk.tracker, fix);
  return {
    points,
    walk: {
      ...advanceClock(walk, nowMs),
      tracker,
      movedAtMs: points.length > 0 ? nowMs : walk.movedAtMs,
      fixClockOffsetMs: fix.timeMs - nowMs,
      outsideMallSinceMs:
        walk.mall && trackMallExit(walk.outsideMallSinceMs, fix, walk.mall.boundary),
    },
  };
}

export function addSteps(walk: ActiveWalk, stepCount: number, nowMs: number): ActiveWalk {
  return {
    ...advanceClock(walk, nowMs),
    movedAtMs: nowMs,
    steps: walk.steps + stepCount,
    tracker: trackSteps(walk.tracker, stepCount),
  };
}

export function pauseWalk(walk: ActiveWalk, pauseReason: PauseReason, nowMs: number): WalkUpdate {
  if (walk.pauseReason) {
    return { walk, points: [] };
  }
  const { tracker, points } = closeTracker(walk.tracker, nowMs + walk.fixClockOffsetMs);
  return {
    points,
    walk: {
      ...advanceClock(walk, nowMs),
      tracker,
      pauseReason,
      outsideMallSinceMs: null,
    },
  };
}

export function resumeWalk(walk: ActiveWalk, nowMs: number): ActiveWalk {
  return { ...advanceClock(walk, nowMs), pauseReason: null, movedAtMs: nowMs };
}

export function getWalkScreen(walk: ActiveWalk | null): 'MallWalking' | 'WalkingCourse' {
  return walk?.mall ? 'MallWalking' : 'WalkingCourse';
}

export function isIdle(walk: ActiveWalk, nowMs: number): boolean {
  return nowMs - walk.movedAtMs >= idleTimeoutMs;
}

export function getDurationMs(walk: ActiveWalk, nowMs: number): number {
  const runningMs = walk.pauseReason ? 0 : nowMs - walk.updatedAtMs;
  return walk.durationMs + Math.max(runningMs, 0);
}

/** GPS is unreliable indoors, so a mall walk is measured by its steps alone. */
export function getDistanceM(walk: ActiveWalk, nowMs: number): number {
  return walk.mall
    ? walk.steps * walk.tracker.odometer.strideM
    : getTrackedDistanceM(walk.tracker, nowMs + walk.fixClockOffsetMs);
}

function advanceClock(walk: ActiveWalk, nowMs: number): ActiveWalk {
  return {
    ...walk,
    durationMs: getDurationMs(walk, nowMs),
    updatedAtMs: nowMs,
  };
}
