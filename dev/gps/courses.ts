import type { TrackOptions } from './generateTrack';

type Waypoints = TrackOptions['waypoints'];

function repeatWaypoints(
  count: number,
  getWaypoint: (index: number) => Waypoints[number],
): Waypoints {
  return Array.from({ length: count }, (_, index) => getWaypoint(index));
}

/** Shapes of everyday walks. */
export const courses = {
  straightRoad: [
    { x: 0, y: 0 },
    { x: 600, y: 800 },
  ],
  cityBlocksWithWaits: repeatWaypoints(13, index => ({
    x: 90 * Math.ceil(index / 2),
    y: 70 * Math.floor(index / 2),
    waitS: index % 3 === 0 ? 45 : 0,
  })),
  parkLaps: repeatWaypoints(4 * 24 + 1, index => ({
    x: 45 * Math.cos((index * Math.PI) / 12),
    y: 30 * Math.sin((index * Math.PI) / 12),
  })),
  windingPath: repeatWaypoints(81, index => ({
    x: 10 * index,
    y: 20 * Math.sin(index / 2),
  })),
  backAndForth: repeatWaypoints(7, index => ({ x: 150 * (index % 2), y: 0 })),
  shortErrand: [
    { x: 0, y: 0, waitS: 20 },
    { x: 120, y: 0 },
    { x: 120, y: 130, waitS: 60 },
  ],
} satisfies Record<string, Waypoints>;

export function measureCourseM(waypoints: Waypoints): number {
  return waypoints.reduce((sumM, to, index) => {
    const from = waypoints[index - 1] ?? to;
    return sumM + Math.hypot(to.x - from.x, to.y - from.y);
  }, 0);
}
