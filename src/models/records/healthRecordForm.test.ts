import {
  createHealthRecordFormSchema,
  formErrors,
  toFormInput,
  type HealthRecordFormInput,
} from './healthRecordForm';

const today = '2027-01-15';

function parseForm(texts: Partial<HealthRecordFormInput>) {
  return createHealthRecordFormSchema(today).safeParse({
    ...toFormInput({ date: today }),
    ...texts,
  });
}

const listInvalidFields = (texts: Partial<HealthRecordFormInput>) =>
  parseForm(texts).error?.issues.map(issue => issue.path[0]) ?? [];

test.each([
  ['93,5', 93.5],
  ['６５．５', 65.5],
  ['６５。５', 65.5],
  [' 65 ', 65],
])('reads the weight %p as %p', (weightKg, expected) => {
  expect(parseForm({ weightKg }).data).toEqual({ date: today, weightKg: expected });
});

test.each([
  ['weightKg', 20, 300],
  ['bodyFatPct', 1, 75],
  ['muscleKg', 5, 150],
  ['systolic', 60, 260],
  ['diastolic', 30, 200],
  ['pulse', 20, 250],
])('accepts %s only from %d to %d', (name, minimum, maximum) => {
  const results = [minimum - 1, minimum, maximum, maximum + 1].map(
    value => parseForm({ [name]: String(value) }).success,
  );
  expect(results).toEqual([false, true, true, false]);
});

test.each(['abc', '6 5', '-65', '1e2', '65.5.5'])('refuses the weight %p', weightKg => {
  expect(listInvalidFields({ weightKg, pulse: '60' })).toEqual(['weightKg']);
});

test('refuses a pulse with a fraction', () => {
  expect(listInvalidFields({ pulse: '60.5' })).toEqual(['pulse']);
});

test('requires a measurement', () => {
  expect(parseForm({ weightKg: '　' }).error?.issues).toMatchObject([
    { message: formErrors.noMeasurement },
  ]);
});

test.each(['80', '90'])('refuses systolic %s with diastolic 90', systolic => {
  expect(listInvalidFields({ systolic, diastolic: '90' })).toEqual(['systolic']);
});

test.each(['2027-01-16', '1999-12-31'])('refuses the date %s', date => {
  expect(listInvalidFields({ date, weightKg: '65' })).toEqual(['date']);
});
