import type { Position } from './geometry';
import type { Leg } from './span';

export interface RoutePoint {
  position: Position;
  /** Set on the first point of the walk, and on the first after a pause or a signal gap. */
  startsSegment?: true;
}

/** Six decimals of a degree are about 10 cm. */
function roundPosition([longitude, latitude]: Position): Position {
  return [Math.round(longitude * 1e6) / 1e6, Math.round(latitude * 1e6) / 1e6];
}

export function toRoutePoints(leg: Leg): RoutePoint[] {
  const end = { position: roundPosition(leg.to) };
  return leg.isFirst ? [{ position: roundPosition(leg.from), startsSegment: true }, end] : [end];
}

/** Returns at most `maxCount` evenly spaced points, including both ends. */
export function thinRoute(route: RoutePoint[], maxCount: number): RoutePoint[] {
  const interval = Math.ceil((route.length - 1) / (maxCount - 1));
  const kept: RoutePoint[] = [];
  let hasPassedGap = false;
  route.forEach(({ position, startsSegment }, index) => {
    hasPassedGap ||= startsSegment === true;
    if (index % interval === 0 || index === route.length - 1) {
      kept.push(hasPassedGap ? { position, startsSegment: true } : { position });
      hasPassedGap = false;
    }
  });
  return kept;
}

/** Returns the lines that were walked, and the straight lines across the gaps between them. */
export function splitRoute(route: RoutePoint[]): {
  segments: Position[][];
  gaps: Position[][];
} {
  const segments: Position[][] = [];
  const gaps: Position[][] = [];
  let segment: Position[] = [];
  for (const { position, startsSegment } of route) {
    const previous = segment[segment.length - 1];
    if (previous && startsSegment) {
      gaps.push([previous, position]);
    }
    if (!previous || startsSegment) {
      segment = [];
      segments.push(segment);
    }
    segment.push(position);
  }
  return { segments, gaps };
}
