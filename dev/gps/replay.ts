import type { Schemas } from '../../src/api/types';
import { createWalkRecorder } from '../../src/lib/walks/recorder';
import type { WalkSensors } from '../../src/lib/walks/sensors';
import type { Fix } from '../../src/models/walk/fix';
import type { KeyValueStorage } from '../../src/native/storage';
import { createObjectStorage } from '../standIns/storage';
import { getElement } from './getElement';

interface ReplayOptions {
  strideM: number;
  /** Spread evenly over the track's time. Without it there is no pedometer. */
  stepCount?: number;
  storage?: KeyValueStorage;
  /** Called once the fix at index is recorded and stored. */
  onFixStored?(index: number): void;
}

/** Records fixes, which must not be empty, with the app's recorder and returns the saved walk. */
export async function replayTrack(
  fixes: Fix[],
  { strideM, stepCount, storage = createObjectStorage(), onFixStored }: ReplayOptions,
): Promise<Schemas['Walk']> {
  const startMs = getElement(fixes, 0).timeMs;
  const durationMs = getElement(fixes, -1).timeMs - startMs;
  const savedWalks: Schemas['Walk'][] = [];
  let nowMs = startMs;
  let sentStepCount = 0;
  let listeners: Parameters<WalkSensors['observe']>[0] | undefined;

  const recorder = createWalkRecorder({
    storage,
    now: () => nowMs,
    saveWalk: async walk => {
      savedWalks.push(walk);
    },
    sensors: {
      hasPedometer: () => stepCount !== undefined,
      observe(newListeners) {
        listeners = newListeners;
        return () => (listeners = undefined);
      },
    },
  });

  recorder.start({ id: 'replay', mall: null, strideM });
  for (const [index, fix] of fixes.entries()) {
    nowMs = fix.timeMs;
    // A resident would resume a walk that has paused after a long rest.
    if (!listeners) {
      recorder.resume();
    }
    const progress = durationMs > 0 ? Math.min((nowMs - startMs) / durationMs, 1) : 1;
    const dueStepCount = Math.round((stepCount ?? 0) * progress);
    if (dueStepCount > sentStepCount) {
      listeners?.onSteps(dueStepCount - sentStepCount);
      sentStepCount = dueStepCount;
    }
    listeners?.onFix(fix);
    await recorder.flush();
    onFixStored?.(index);
  }
  await recorder.finish('manual');
  return getElement(savedWalks, 0);
}
