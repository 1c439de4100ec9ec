// A date is a YYYY-MM-DD string in the program time zone; such strings sort by date.
// Arithmetic uses dayjs in UTC mode, so the phone's own zone never matters.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const dateFormat = 'YYYY-MM-DD';
export const msPerMinute = 60_000;
export const msPerDay = 86_400_000;

export function parseDate(date: string): dayjs.Dayjs {
  return dayjs.utc(date);
}

/** Returns the program zone's wall clock at an instant, as a UTC-mode value to format. */
export function toWallClock(instant: number | string, utcOffsetMinutes: number): dayjs.Dayjs {
  return dayjs.utc(instant).add(utcOffsetMinutes, 'minute');
}

export function toDate(instant: number | string, utcOffsetMinutes: number): string {
  return toWallClock(instant, utcOffsetMinutes).format(dateFormat);
}

export function getDayStartMs(date: string, utcOffsetMinutes: number): number {
  return parseDate(date).valueOf() - utcOffsetMinutes * msPerMinute;
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).add(dayCount, 'day').format(dateFormat);
}

export function countDaysBetween(from: string, to: string): number {
  return parseDate(to).diff(parseDate(from), 'day');
}

/** Lists the dates of an inclusive range. */
export function listDates(from: string, to: string): string[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** Returns the Monday of the date's week. */
export function getWeekStart(date: string): string {
  return addDays(date, -((parseDate(date).day() + 6) % 7));
}

export function getLaterDate(first: string, second: string): string {
  return first > second ? first : second;
}

export function getEarlierDate(first: string, second: string): string {
  return first < second ? first : second;
}
