import { createUniformGenerator } from '../../dev/random';
import { computeBarAxis, computeLineAxis } from './chartAxis';

test('a bar axis starts at zero with round ticks', () => {
  expect(computeBarAxis([6200, 12_100], 4000).ticks).toEqual([0, 5000, 10_000]);
});

test('a single value lies in the middle of a line axis', () => {
  expect(computeLineAxis([65], 3)).toMatchObject({ min: 63.5, max: 66.5, ticks: [64, 65, 66] });
});

test('a line axis never goes below zero', () => {
  expect(computeLineAxis([1], 3).min).toBe(0);
});

test('ticks half a unit apart get a decimal', () => {
  expect(computeLineAxis([22.4, 22.6], 1.5)).toMatchObject({
    ticks: [22, 22.5, 23],
    fractionDigits: 1,
  });
});

test('any line axis contains its values and has two to six ticks', () => {
  const drawUniform = createUniformGenerator(1);
  for (let run = 0; run < 1000; run += 1) {
    const lowest = 20 + drawUniform() * 100;
    const highest = lowest + drawUniform() ** 4 * 180;
    const { min, max, ticks } = computeLineAxis([lowest, highest], 1.5);
    expect(min).toBeLessThan(lowest);
    expect(max).toBeGreaterThan(highest);
    expect([2, 3, 4, 5, 6]).toContain(ticks.length);
  }
});
