import {
  applyWrites,
  computeBmi,
  computeNextRevision,
  type HealthRecord,
  type HealthRecordWrite,
} from './healthRecord';

const morning: HealthRecord = { id: 'morning', revision: 1, date: '2027-01-10', weightKg: 65 };
const evening: HealthRecord = { id: 'evening', revision: 5, date: '2027-01-10', weightKg: 66 };

function applyToJanuary(kind: HealthRecordWrite['kind'], record: HealthRecord) {
  return applyWrites({ records: [morning, evening], latest: evening }, '2027-01', [
    { kind, record },
  ]);
}

test('BMI is rounded to one decimal', () => {
  expect(computeBmi(65, 170)).toBe(22.5);
});

test('an edit of an outdated copy outranks an earlier edit', () => {
  expect(computeNextRevision(1, 2000)).toBeGreaterThan(computeNextRevision(1, 1000));
});

test('an edit outranks the previous one after the clock went back', () => {
  expect(computeNextRevision(2000, 1000)).toBe(2001);
});

test('a backdated record is sorted in and is not the latest', () => {
  const backdated = { id: 'backdated', revision: 1, date: '2027-01-03', pulse: 60 };
  expect(applyToJanuary('createHealthRecord', backdated)).toEqual({
    records: [backdated, morning, evening],
    latest: evening,
  });
});

test('an edit keeps the order within a date', () => {
  const edited = { ...morning, revision: 2, weightKg: 64 };
  expect(applyToJanuary('updateHealthRecord', edited).records).toEqual([edited, evening]);
});

test('an edit can move a record out of the month', () => {
  const moved = { ...morning, revision: 2, date: '2026-12-31' };
  expect(applyToJanuary('updateHealthRecord', moved).records).toEqual([evening]);
});

test('an older revision does not replace a newer one', () => {
  const outdated = { ...evening, revision: 1, weightKg: 99 };
  expect(applyToJanuary('createHealthRecord', outdated).records).toEqual([morning, evening]);
});

test('deleting the latest record makes the previous one the latest', () => {
  expect(applyToJanuary('deleteHealthRecord', evening)).toEqual({
    records: [morning],
    latest: morning,
  });
});
