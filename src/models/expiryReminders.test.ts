import { planExpiryReminders } from './expiryReminders';

function listReminderTimes(now: string): string[] {
  const nowMs = Date.parse(now);
  return planExpiryReminders('2027-03-31', nowMs, 540).map(({ delayMs }) =>
    new Date(nowMs + delayMs).toISOString(),
  );
}

test('reminds 30 and 7 days before expiry, at 10:00 program time', () => {
  expect(listReminderTimes('2027-01-15T12:00:00+09:00')).toEqual([
    '2027-03-01T01:00:00.000Z',
    '2027-03-24T01:00:00.000Z',
  ]);
});

test('leaves out a reminder whose time has passed', () => {
  expect(listReminderTimes('2027-03-01T10:00:00+09:00')).toEqual(['2027-03-24T01:00:00.000Z']);
});
