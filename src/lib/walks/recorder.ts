import { createStore } from 'zustand/vanilla';

import type { Schemas } from '../../api/types';
import {
  addFix,
  addSteps,
  isIdle,
  pauseWalk,
  resumeWalk,
  startWalk,
  type ActiveWalk,
  type PauseReason,
  type WalkOptions,
  type WalkUpdate,
} from '../../models/walk/activeWalk';
import type { Fix } from '../../models/walk/fix';
import { hasLeftMall } from '../../models/walk/mall';
import { toWalkPayload } from '../../models/walk/payload';
import type { KeyValueStorage } from '../../native/storage';
import { coalesceRuns } from '../coalesce';
import { appendPoints, emptyRoute, listPoints, type ChunkedRoute } from './chunkedRoute';
import type { WalkSensors } from './sensors';
import { createWalkStorage } from './walkStorage';

export type FinishReason = 'manual' | 'leftMall';

export interface RecorderState {
  walk: ActiveWalk | null;
  route: ChunkedRoute;
  /** The last finished walk, until the resident has seen its summary. */
  finished: { walkId: string; reason: FinishReason } | null;
  /** Set while the walk exists only in memory. Each change tries to store it again. */
  storageError: unknown;
}

interface RecorderOptions {
  storage: KeyValueStorage;
  sensors: WalkSensors;
  now(): number;
  /** Resolves once the finished walk is stored elsewhere. */
  saveWalk(walk: Schemas['Walk']): Promise<void>;
}

export type WalkRecorder = ReturnType<typeof createWalkRecorder>;

/** Records one walk at a time, and stores each change. The work per fix does not grow with the walk. */
export function createWalkRecorder({ storage, sensors, now, saveWalk }: RecorderOptions) {
  const walkStorage = createWalkStorage(storage);
  const store = createStore<RecorderState>(() => ({
    walk: null,
    route: emptyRoute,
    finished: null,
    storageError: null,
  }));
  let stopSensors: (() => void) | undefined;

  const flush = coalesceRuns(async () => {
    const { walk, route } = store.getState();
    try {
      await (walk ? walkStorage.save(walk, route) : walkStorage.clear());
      store.setState(state => (state.storageError ? { storageError: null } : state));
    } catch (storageError) {
      store.setState({ storageError });
    }
  });

  /** Applies change to the walk, if there is one, and runs the sensors exactly while it is recording. */
  function update(change: (walk: ActiveWalk) => WalkUpdate) {
    const { walk: previous, route } = store.getState();
    if (!previous) {
      return;
    }
    const { walk, points } = change(previous);
    store.setState({ walk, route: appendPoints(route, points) });
    void flush();
    if (walk.pauseReason) {
      releaseSensors();
    } else {
      stopSensors ??= sensors.observe({ onFix: handleFix, onSteps: handleSteps });
    }
  }

  function releaseSensors() {
    stopSensors?.();
    stopSensors = undefined;
  }

  function handleSteps(stepCount: number) {
    update(walk => ({ walk: addSteps(walk, stepCount, now()), points: [] }));
  }

  function handleFix(fix: Fix) {
    update(walk => addFix(walk, fix, now()));
    const { walk } = store.getState();
    if (walk?.mall && hasLeftMall(walk.outsideMallSinceMs, fix, walk.mall.boundary)) {
      finish('leftMall').catch(storageError => store.setState({ storageError }));
    } else if (walk && isIdle(walk, now())) {
      pause('idle');
    }
  }

  function pause(reason: PauseReason) {
    update(walk => pauseWalk(walk, reason, now()));
  }

  /** When it rejects, the walk is still there, paused. */
  async function finish(reason: FinishReason) {
    pause('manual');
    const { walk, route } = store.getState();
    if (walk) {
      await saveWalk(toWalkPayload(walk, listPoints(route)));
      releaseSensors();
      store.setState({ walk: null, route: emptyRoute, finished: { walkId: walk.id, reason } });
      await flush();
    }
  }

  return {
    store,
    pause,
    finish,
    /** Resolves when every change so far has been stored, or has failed. */
    flush,
    /** Ends recording without a write. The next load offers the walk as interrupted. */
    stop: releaseSensors,
    resume: () => update(walk => ({ walk: resumeWalk(walk, now()), points: [] })),
    dismissFinished: () => store.setState({ finished: null }),

    /** Does nothing while another walk is in progress. */
    start(options: Omit<WalkOptions, 'hasPedometer'>) {
      if (!store.getState().walk) {
        const walk = startWalk({ ...options, hasPedometer: sensors.hasPedometer() }, now());
        store.setState({ walk, finished: null });
        update(() => ({ walk, points: [] }));
      }
    },

    /** Restores the walk of an earlier process, paused at its last change. */
    async load() {
      const stored = await walkStorage.load();
      if (stored) {
        const { walk, points } = pauseWalk(stored.walk, 'interruption', stored.walk.updatedAtMs);
        store.setState({ walk, route: appendPoints(stored.route, points) });
      }
    },
  };
}
