import {
  computeAverages,
  computeChange,
  findGraphName,
  graphs,
  toActivityDays,
  toBodyDays,
  type Values,
} from './graphs';

const createRecord = (date: string, values: Values) => ({ id: date, revision: 1, date, ...values });

test('a date shows the last reading of each quantity', () => {
  const records = [
    createRecord('2027-01-10', { systolic: 130, diastolic: 85, pulse: 70 }),
    createRecord('2027-01-10', { systolic: 120, diastolic: 80 }),
  ];
  expect(toBodyDays(records, graphs.bloodPressure)).toEqual([
    { date: '2027-01-10', values: { systolic: 120, diastolic: 80, pulse: 70 } },
  ]);
});

test("a record without the graph's quantity makes no point", () => {
  expect(toBodyDays([createRecord('2027-01-10', { pulse: 70 })], graphs.weight)).toEqual([]);
});

test('a day without steps makes no bar', () => {
  const day = { date: '2027-01-10', steps: 0, distanceM: 0, kcal: 0, source: 'health' as const };
  expect(toActivityDays([day], graphs.steps)).toEqual([]);
});

test('a day of the distance graph has only its kilometers', () => {
  const day = {
    date: '2027-01-10',
    steps: 8000,
    distanceM: 6100,
    kcal: 180,
    source: 'health' as const,
  };
  expect(toActivityDays([day], graphs.distance)[0]?.values).toEqual({ distanceKm: 6.1 });
});

test('each quantity is averaged over the days that have it', () => {
  const days = [
    { date: '2027-01-10', values: { systolic: 120, pulse: 70 } },
    { date: '2027-01-11', values: { systolic: 130 } },
  ];
  expect(computeAverages(days, graphs.bloodPressure)).toEqual({ systolic: 125, pulse: 70 });
});

test.each([
  [[65, 70, 64], -1],
  [[65], undefined],
])('the change over %p is %p', (values, expected) => {
  expect(computeChange(values)).toBe(expected);
});

test('a pulse alone belongs to the blood pressure graph', () => {
  expect(findGraphName({ pulse: 70 })).toBe('bloodPressure');
});
