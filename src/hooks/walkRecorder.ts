import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { v4 as createUuid } from 'uuid';
import { useStore } from 'zustand';

import type { RecorderState } from '../lib/walks/recorder';
import { computeStrideM } from '../models/activity';
import {
  getDistanceM,
  getDurationMs,
  type ActiveWalk,
  type WalkMall,
} from '../models/walk/activeWalk';
import { useProfile } from './profileQueries';
import { useAccount, useDeviceFlag, useServices } from './services';

export interface WalkTotals {
  distanceM: number;
  durationS: number;
  steps: number;
}

export function useRecorderState<Value>(select: (state: RecorderState) => Value): Value {
  return useStore(useAccount().walkRecorder.store, select);
}

export function useStartWalk(): (mall: WalkMall | null) => void {
  const { walkRecorder } = useAccount();
  const { heightCm } = useProfile();
  return mall => walkRecorder.start({ id: createUuid(), mall, strideM: computeStrideM(heightCm) });
}

/** The totals of a walk in progress, updated each second while it is recording. */
export function useLiveTotals(walk: ActiveWalk): WalkTotals {
  const { clock } = useServices();
  const isTicking = useDeviceFlag('isForeground') && !walk.pauseReason;
  const [, tick] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = isTicking ? setInterval(tick, 1000) : undefined;
    return () => clearInterval(timer);
  }, [isTicking]);

  const nowMs = clock.now();
  return {
    distanceM: getDistanceM(walk, nowMs),
    durationS: Math.floor(getDurationMs(walk, nowMs) / 1000),
    steps: walk.steps,
  };
}

/** Opens the summary when a walk finishes while the calling screen is on top. */
export function useSummaryOnFinish(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const finished = useRecorderState(state => state.finished);
  useEffect(() => {
    if (finished && isFocused) {
      navigation.navigate('WalkDetail', { walkId: finished.walkId, finishReason: finished.reason });
    }
  }, [finished, isFocused, navigation]);
}
