import { getEventStatus } from './events';

const event = {
  startsAt: '2027-01-15T01:00:00Z',
  endsAt: '2027-01-15T06:00:00Z',
  cancelled: false,
  checkedIn: false,
};
const noonMs = Date.parse('2027-01-15T12:00:00+09:00');

test.each([
  ['09:59', 'upcoming'],
  ['10:00', 'open'],
  ['14:59', 'open'],
  ['15:00', 'ended'],
])('at %s in Tokyo the event is %s', (time, expectedStatus) => {
  expect(getEventStatus(event, Date.parse(`2027-01-15T${time}:00+09:00`))).toBe(expectedStatus);
});

test('a cancelled event is not open', () => {
  expect(getEventStatus({ ...event, cancelled: true }, noonMs)).toBe('cancelled');
});

test('a check-in outlasts a cancellation', () => {
  expect(getEventStatus({ ...event, cancelled: true, checkedIn: true }, noonMs)).toBe('checkedIn');
});
