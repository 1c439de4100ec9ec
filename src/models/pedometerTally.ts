import type { PedometerReading } from '../native/pedometer';
import { addDays, getDayStartMs, getLaterDate, listDates, msPerDay, toDate } from './dates';

const retainedDayCount = 30;

export interface PedometerTally {
  lastReading?: PedometerReading & { timeMs: number };
  /** Steps whose date is certain. */
  stepsByDate: Record<string, number>;
  /** Steps counted while the app was closed over a midnight, divided by elapsed time. */
  estimatedStepsByDate: Record<string, number>;
}

export const emptyTally: PedometerTally = { stepsByDate: {}, estimatedStepsByDate: {} };

interface ReadingContext {
  timeMs: number;
  utcOffsetMinutes: number;
  /** True when the sensor was observed without interruption since the last reading. */
  isContinuous: boolean;
}

/** Returns the steps between two readings. A restarted counter began again at zero. */
export function countStepsBetween(previous: PedometerReading, current: PedometerReading): number {
  const hasRestarted =
    current.counterId !== previous.counterId || current.totalSteps < previous.totalSteps;
  return hasRestarted ? current.totalSteps : current.totalSteps - previous.totalSteps;
}

export function addReading(
  tally: PedometerTally,
  reading: PedometerReading,
  context: ReadingContext,
): PedometerTally {
  const previous = tally.lastReading;
  const lastReading = { ...reading, timeMs: context.timeMs };
  if (!previous) {
    return { ...tally, lastReading };
  }
  const steps = countStepsBetween(previous, reading);
  const today = toDate(context.timeMs, context.utcOffsetMinutes);
  const firstDate = addDays(today, -retainedDayCount);
  if (context.isContinuous || toDate(previous.timeMs, context.utcOffsetMinutes) >= today) {
    return {
      ...tally,
      lastReading,
      stepsByDate: addSteps(tally.stepsByDate, [[today, steps]], firstDate),
    };
  }
  const shares = divideByElapsedTime(steps, previous.timeMs, context, firstDate);
  return {
    ...tally,
    lastReading,
    estimatedStepsByDate: addSteps(tally.estimatedStepsByDate, shares, firstDate),
  };
}

function divideByElapsedTime(
  steps: number,
  startMs: number,
  { timeMs: endMs, utcOffsetMinutes }: ReadingContext,
  firstDate: string,
): [string, number][] {
  const countStepsUntil = (timeMs: number) =>
    Math.round(steps * Math.min(Math.max((timeMs - startMs) / (endMs - startMs), 0), 1));
  const startDate = getLaterDate(toDate(startMs, utcOffsetMinutes), firstDate);
  return listDates(startDate, toDate(endMs, utcOffsetMinutes)).map(date => {
    const dayStartMs = getDayStartMs(date, utcOffsetMinutes);
    return [date, countStepsUntil(dayStartMs + msPerDay) - countStepsUntil(dayStartMs)];
  });
}

function addSteps(
  stepsByDate: Record<string, number>,
  additions: [string, number][],
  firstDate: string,
) {
  const sums = Object.fromEntries(
    Object.entries(stepsByDate).filter(([date]) => date >= firstDate),
  );
  for (const [date, steps] of additions) {
    sums[date] = (sums[date] ?? 0) + steps;
  }
  return sums;
}
