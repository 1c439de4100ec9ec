import { limits } from '../../api/generated/limits';
import type { Schemas } from '../../api/types';
import { getDistanceM, type ActiveWalk } from './activeWalk';
import type { Position } from './geometry';
import { thinRoute, type RoutePoint } from './route';

/** Converts a paused walk to the API's form, within the API's limits. */
export function toWalkPayload(walk: ActiveWalk, route: RoutePoint[]): Schemas['Walk'] {
  const { durationS, distanceM, steps } = limits.WalkSummary;
  // updatedAtMs is too early when the clock was set back during the walk.
  const endedAtMs = Math.max(walk.updatedAtMs, walk.startedAtMs + walk.durationMs);
  return {
    id: walk.id,
    kind: walk.mall ? 'mall' : 'course',
    mallId: walk.mall?.id,
    startedAt: new Date(walk.startedAtMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    durationS: Math.min(Math.floor(walk.durationMs / 1000), durationS.maximum),
    distanceM: Math.min(Math.round(getDistanceM(walk, walk.updatedAtMs)), distanceM.maximum),
    steps: Math.min(walk.steps, steps.maximum),
    ...toPath(thinRoute(route, limits.LineString.coordinates.maxItems)),
  };
}

function toPath(route: RoutePoint[]): Pick<Schemas['Walk'], 'path' | 'gapIndexes'> {
  if (route.length < 2) {
    return {};
  }
  return {
    path: { type: 'LineString', coordinates: route.map(point => point.position) },
    gapIndexes: route.flatMap((point, index) => (index > 0 && point.startsSegment ? [index] : [])),
  };
}

export function toRoute({ path, gapIndexes }: Schemas['Walk']): RoutePoint[] {
  const gaps = new Set(gapIndexes);
  return toPositions(path?.coordinates ?? []).map((position, index) =>
    gaps.has(index) ? { position, startsSegment: true } : { position },
  );
}

export function toPositions(coordinates: Schemas['Position'][]): Position[] {
  // The schema fixes the length at 2, which the generated type does not express.
  return coordinates as Position[];
}

export function toWalkSummary(walk: Schemas['Walk']): Schemas['WalkSummary'] {
  const { id, kind, mallId, startedAt, endedAt, durationS, distanceM, steps } = walk;
  return { id, kind, mallId, startedAt, endedAt, durationS, distanceM, steps };
}
