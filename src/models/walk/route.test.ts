import { splitRoute, thinRoute, type RoutePoint } from './route';

function createRoute(pointCount: number, gapIndex: number): RoutePoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    position: [index, 0],
    ...(index === gapIndex && { startsSegment: true }),
  }));
}

describe('thinRoute', () => {
  it.each([2, 100, 101, 199, 200, 1234])(
    'keeps both ends of %d points within the limit',
    pointCount => {
      const route = createRoute(pointCount, 0);
      const thinned = thinRoute(route, 100);
      expect(thinned.length).toBeLessThanOrEqual(100);
      expect([thinned[0], thinned[thinned.length - 1]]).toEqual([route[0], route[pointCount - 1]]);
    },
  );

  it('moves the gap of a dropped point to the next kept point', () => {
    expect(thinRoute(createRoute(5, 1), 3)[1]).toEqual({
      position: [2, 0],
      startsSegment: true,
    });
  });
});

it('splitRoute separates walked segments from gaps', () => {
  expect(splitRoute(createRoute(4, 2))).toEqual({
    segments: [
      [
        [0, 0],
        [1, 0],
      ],
      [
        [2, 0],
        [3, 0],
      ],
    ],
    gaps: [
      [
        [1, 0],
        [2, 0],
      ],
    ],
  });
});
