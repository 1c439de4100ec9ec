// A month is a YYYY-MM string in the program time zone; such strings sort by month.
import { parseDate } from './dates';

export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getMonthStart(month: string): string {
  return `${month}-01`;
}

export function countMonthDays(month: string): number {
  return parseDate(getMonthStart(month)).daysInMonth();
}

export function getMonthEnd(month: string): string {
  return `${month}-${countMonthDays(month)}`;
}

export function addMonths(month: string, monthCount: number): string {
  return parseDate(getMonthStart(month)).add(monthCount, 'month').format('YYYY-MM');
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice('YYYY-MM-'.length));
}
