import type { Fix } from './fix';
import { toPosition, type Position } from './geometry';
import { getMallPresence, hasLeftMall, isMallOpen, trackMallExit } from './mall';

const origin: Position = [139.49, 35.7];
/** An L: a 200 m square without its north-west quarter. */
const boundary = [
  { x: 0, y: 0 },
  { x: 200, y: 0 },
  { x: 200, y: 200 },
  { x: 100, y: 200 },
  { x: 100, y: 100 },
  { x: 0, y: 100 },
].map(offset => toPosition(origin, offset));

function createFix(x: number, y: number, accuracyM: number, timeS = 0): Fix {
  return {
    timeMs: timeS * 1000,
    position: toPosition(origin, { x, y }),
    accuracyM,
    speedMps: null,
    isMocked: false,
  };
}

function detectExit(fixes: Fix[]): boolean {
  let outsideSinceMs: number | null = null;
  return fixes.some(fix => {
    outsideSinceMs = trackMallExit(outsideSinceMs, fix, boundary);
    return hasLeftMall(outsideSinceMs, fix, boundary);
  });
}

describe('getMallPresence', () => {
  it.each([
    ['within the boundary', createFix(50, 50, 5), 'inside'],
    ['outside, with an accuracy circle that reaches it', createFix(-40, 50, 41), 'inside'],
    ['outside, with an accuracy circle that falls short', createFix(-40, 50, 39), 'outside'],
    ['in the concave corner', createFix(50, 150, 5), 'outside'],
    ['from a cell tower', createFix(-1500, 0, 2000), 'unknown'],
    ['that is mocked', { ...createFix(50, 50, 5), isMocked: true }, 'unknown'],
  ])('classifies a fix %s', (_, fix, expectedPresence) => {
    expect(getMallPresence(fix, boundary)).toBe(expectedPresence);
  });
});

describe('mall exit', () => {
  it('is detected after a minute well outside', () => {
    expect(detectExit([createFix(-60, 50, 10, 0), createFix(-130, 50, 10, 60)])).toBe(true);
  });

  it('is not detected from a stray fix', () => {
    expect(
      detectExit([
        createFix(-300, 50, 10, 0),
        createFix(50, 50, 30, 30),
        createFix(-300, 50, 10, 70),
      ]),
    ).toBe(false);
  });

  it('is not detected at the entrance', () => {
    expect(detectExit([createFix(-25, 50, 5, 0), createFix(-25, 50, 5, 600)])).toBe(false);
  });
});

describe('isMallOpen', () => {
  it.each([
    ['10:00', '21:00', '09:59', false],
    ['10:00', '21:00', '10:00', true],
    ['10:00', '21:00', '21:00', false],
    ['10:00', '01:00', '00:30', true],
    ['10:00', '01:00', '05:00', false],
    ['00:00', '00:00', '03:00', true],
  ])('from %s to %s at %s is %s', (opensAt, closesAt, timeOfDay, expected) => {
    expect(isMallOpen({ opensAt, closesAt }, timeOfDay)).toBe(expected);
  });
});
