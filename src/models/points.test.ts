import { advanceSummary, computeStepPoints, countStepsToNextPoint } from './points';

const summary = {
  date: '2027-03-30',
  fiscalYear: 2026,
  expiresOn: '2027-03-31',
  balance: 520,
  earnedToday: 30,
  earlierYears: [],
};

test.each([
  [1999, 0],
  [2000, 1],
  [12_000, 5],
])('%i steps earn %i points', (steps, expected) => {
  expect(computeStepPoints(steps)).toBe(expected);
});

test.each([
  [0, 2000],
  [7420, 580],
  [10_000, 0],
])('after %i steps the next point needs %i more', (steps, expected) => {
  expect(countStepsToNextPoint(steps)).toBe(expected);
});

test("a cached summary loses yesterday's earnings of the day", () => {
  expect(advanceSummary(summary, '2027-03-31')).toMatchObject({ balance: 520, earnedToday: 0 });
});

test('a cached balance expires on 1 April', () => {
  expect(advanceSummary(summary, '2027-04-01')).toMatchObject({
    balance: 0,
    expiresOn: '2028-03-31',
    earlierYears: [{ fiscalYear: 2026, expiredPoints: 520 }],
  });
});
