import { courses, measureCourseM } from '../../../dev/gps/courses';
import { generateTrack, receptions } from '../../../dev/gps/generateTrack';
import { getElement } from '../../../dev/gps/getElement';
import type { Fix } from './fix';
import { toPosition } from './geometry';
import { closeTracker, createTracker, trackFix, trackSteps } from './tracker';

const strideM = 0.75;

/** Returns the distance of `fixes`. Without `getStepCount` there is no pedometer. */
function measureFixes(fixes: Fix[], getStepCount?: (index: number) => number) {
  let tracker = createTracker(strideM, getStepCount !== undefined);
  fixes.forEach((fix, index) => {
    tracker = trackSteps(tracker, getStepCount?.(index) ?? 0);
    tracker = trackFix(tracker, fix).tracker;
  });
  const endMs = getElement(fixes, -1).timeMs;
  return closeTracker(tracker, endMs).tracker.odometer.distanceM;
}

function generateLine(lengthM: number, speedMps = 1.25): Fix[] {
  const waypoints = [
    { x: 0, y: 0 },
    { x: lengthM, y: 0 },
  ];
  return generateTrack({ waypoints, speedMps });
}

function changeFixes(fixes: Fix[], from: number, to: number, change: Partial<Fix>): Fix[] {
  return fixes.map((fix, index) => (index >= from && index < to ? { ...fix, ...change } : fix));
}

const countStrides = (index: number) => (index === 0 ? 0 : 1.25 / strideM);
const countNoSteps = () => 0;

describe('fix filter', () => {
  const line = generateLine(100);

  it('keeps fixes with an accuracy of exactly 10 m', () => {
    expect(measureFixes(changeFixes(line, 0, Infinity, { accuracyM: 10 }))).toBeCloseTo(100, 0);
  });

  it.each<[string, Partial<Fix>]>([
    ['an accuracy above 10 m', { accuracyM: 10.1 }],
    ['a negative accuracy', { accuracyM: -1 }],
    ['the mocked flag', { isMocked: true }],
    ['a NaN coordinate', { position: [NaN, 35.7] }],
  ])('ignores fixes with %s', (_, change) => {
    expect(measureFixes(changeFixes(line, 0, Infinity, change))).toBe(0);
  });

  it.each([0, 40])('ignores a fix at (0, 0) at index %d', index => {
    const fixes = [...line];
    fixes.splice(index, 0, {
      ...getElement(line, index),
      timeMs: getElement(line, index).timeMs - 500,
      position: [0, 0],
    });
    expect(measureFixes(fixes)).toBeCloseTo(100, 0);
  });

  it('drops a jump of more than 50 m/s', () => {
    const position = toPosition(getElement(line, 40).position, { x: 0, y: 51 });
    expect(measureFixes(changeFixes(line, 40, 41, { position }))).toBeCloseTo(100, 0);
  });

  it('recovers from a distant first fix', () => {
    const position = toPosition(getElement(line, 0).position, { x: 0, y: 5000 });
    expect(measureFixes(changeFixes(line, 0, 1, { position }), countStrides)).toBeCloseTo(100, 0);
  });

  it('ignores the second of two fixes with one timestamp', () => {
    expect(
      measureFixes(changeFixes(line, 41, 42, { timeMs: getElement(line, 40).timeMs })),
    ).toBeCloseTo(100, 0);
  });

  it('keeps counting after the receiver clock is set back', () => {
    const fixes = line.map((fix, index) => ({
      ...fix,
      timeMs: fix.timeMs - (index > 40 ? 3_600_000 : 0),
    }));
    expect(Math.abs(measureFixes(fixes, countStrides) - 100)).toBeLessThan(5);
  });
});

describe('signal gap', () => {
  const tunnel = changeFixes(generateLine(500), 100, 300, { accuracyM: 40 });

  it('counts steps × stride', () => {
    const countExtraStepsInGap = (index: number) => countStrides(index) + (index === 200 ? 100 : 0);
    expect(Math.abs(measureFixes(tunnel, countExtraStepsInGap) - 575)).toBeLessThan(5);
  });

  it('counts a straight line without a pedometer', () => {
    expect(measureFixes(tunnel)).toBeCloseTo(500, 0);
  });

  it('counts no straight line when the gap was crossed at vehicle speed', () => {
    const ride = generateLine(3000, 15).filter((_, index) => index % 100 === 0);
    expect(measureFixes(ride)).toBe(0);
  });
});

describe('step confirmation', () => {
  it('uses the GPS length when the stride estimate is 25% too long', () => {
    expect(measureFixes(generateLine(1000), index => countStrides(index) * 1.25)).toBeCloseTo(
      1000,
      0,
    );
  });

  it('loses no distance when steps arrive once a minute', () => {
    const countBatch = (index: number) => (index > 0 && index % 60 === 0 ? 100 : 0);
    expect(measureFixes(generateLine(750), countBatch)).toBeCloseTo(750, 0);
  });

  it('adds nothing for a bus ride', () => {
    expect(measureFixes(generateLine(3000, 9), countNoSteps)).toBe(0);
  });

  it('counts a long walk during which the phone senses no steps', () => {
    expect(measureFixes(generateLine(600), countNoSteps)).toBeCloseTo(600, 0);
  });
});

describe.each(Object.entries(receptions))('%s reception', (_, reception) => {
  const seeds = Array.from({ length: 20 }, (__, index) => index + 1);

  it('adds under 30 m in ten minutes of standing without steps', () => {
    const waypoints = [{ x: 0, y: 0, waitS: 600 }];
    const distancesM = seeds.map(seed =>
      measureFixes(generateTrack({ waypoints, reception, seed }), countNoSteps),
    );
    expect(Math.max(...distancesM)).toBeLessThan(30);
  });

  it('measures 9 in 10 walks within 10%', () => {
    const errors = Object.values(courses).flatMap(waypoints =>
      seeds.map(seed => {
        const fixes = generateTrack({ waypoints, reception, seed });
        const exactFixes = generateTrack({ waypoints });
        const distanceM = measureFixes(
          fixes,
          index => (getElement(exactFixes, index).speedMps ?? 0) / strideM,
        );
        return Math.abs(distanceM / measureCourseM(waypoints) - 1);
      }),
    );
    const accurateCount = errors.filter(error => error <= 0.1).length;
    expect(accurateCount / errors.length).toBeGreaterThanOrEqual(0.9);
  });
});
