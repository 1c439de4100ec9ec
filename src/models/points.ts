import type { Schemas } from '../api/types';
import { parseDate } from './dates';

export const stepsPerPoint = 2000;
export const maxStepPointsPerDay = 5;

export function computeStepPoints(steps: number): number {
  return Math.min(Math.floor(steps / stepsPerPoint), maxStepPointsPerDay);
}

/** Returns 0 once the day's last point is earned. */
export function countStepsToNextPoint(steps: number): number {
  return computeStepPoints(steps) === maxStepPointsPerDay
    ? 0
    : stepsPerPoint - (steps % stepsPerPoint);
}

export function getFiscalYear(date: string): number {
  return parseDate(date).subtract(3, 'month').year();
}

/**
 * Returns a cached summary as it stands on `today`. Without this, a phone that
 * is offline on 1 April would show the expired balance as spendable.
 */
export function advanceSummary(
  summary: Schemas['PointsSummary'],
  today: string,
): Schemas['PointsSummary'] {
  if (today <= summary.date) {
    return summary;
  }
  const advanced = { ...summary, date: today, earnedToday: 0 };
  if (today <= summary.expiresOn) {
    return advanced;
  }
  const fiscalYear = getFiscalYear(today);
  const expiredYear = { fiscalYear: summary.fiscalYear, expiredPoints: summary.balance };
  return {
    ...advanced,
    fiscalYear,
    balance: 0,
    expiresOn: `${fiscalYear + 1}-03-31`,
    earlierYears: [expiredYear, ...summary.earlierYears],
  };
}

/** Returns a cached line of fiscalYear's history as it stands on `today`. */
export function markExpired(
  line: Schemas['PointHistoryLine'],
  fiscalYear: number,
  today: string,
): Schemas['PointHistoryLine'] {
  const isExpired =
    fiscalYear < getFiscalYear(today) && line.status === 'confirmed' && line.amount > 0;
  return isExpired ? { ...line, expired: true } : line;
}
