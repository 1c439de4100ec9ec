import { pauseWalk, startWalk, addSteps } from './activeWalk';
import { toRoute, toWalkPayload } from './payload';
import type { RoutePoint } from './route';

const startedWalk = startWalk(
  { id: 'walk-1', mall: null, strideM: 0.75, hasPedometer: true },
  3_600_000,
);
const pausedWalk = pauseWalk(startedWalk, 'manual', 3_660_000).walk;

it('keeps the gaps of a route through the API form', () => {
  const route: RoutePoint[] = [
    { position: [1, 1] },
    { position: [2, 2], startsSegment: true },
    { position: [3, 3] },
  ];
  expect(toRoute(toWalkPayload(pausedWalk, route))).toEqual(route);
});

it("thins a route to the API's limit", () => {
  const route = Array.from({ length: 25_000 }, (_, index): RoutePoint => ({
    position: [index / 1e5, 0],
  }));
  expect(toWalkPayload(pausedWalk, route).path?.coordinates.length).toBeLessThanOrEqual(10_000);
});

it('ends after its duration when the clock was set back', () => {
  const { walk } = pauseWalk(addSteps(startedWalk, 100, 3_660_000), 'manual', 0);
  expect(toWalkPayload(walk, [])).toMatchObject({
    startedAt: '1970-01-01T01:00:00.000Z',
    endedAt: '1970-01-01T01:01:00.000Z',
    durationS: 60,
  });
});
