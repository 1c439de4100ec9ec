import type { RoutePoint } from '../../models/walk/route';

/** A route whose sealed chunks never change, so that a new point copies and stores only the open chunk. */
export interface ChunkedRoute {
  sealedChunks: RoutePoint[][];
  openChunk: RoutePoint[];
}

const pointsPerChunk = 20;

export const emptyRoute: ChunkedRoute = { sealedChunks: [], openChunk: [] };

export function appendPoints(route: ChunkedRoute, points: RoutePoint[]): ChunkedRoute {
  if (points.length === 0) {
    return route;
  }
  const openChunk = [...route.openChunk, ...points];
  return openChunk.length < pointsPerChunk
    ? { ...route, openChunk }
    : { sealedChunks: [...route.sealedChunks, openChunk], openChunk: [] };
}

export function listPoints({ sealedChunks, openChunk }: ChunkedRoute): RoutePoint[] {
  return [...sealedChunks.flat(), ...openChunk];
}
