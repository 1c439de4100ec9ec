import type { PedometerReading } from '../native/pedometer';
import { addDays, getDayStartMs, getEarlierDate, listDates, msPerDay, toDate } from './dates';

const retainedDayCount = 30;

interface PedometerTally {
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
  const isDateCertain =
    context.isContinuous || toDate(previous.timeMs, context.utcOffsetMinutes) >= today;
  const estimates = isDateCertain ? [] : divideByElapsedTime(steps, previous.timeMs, context);
  return {
    lastReading,
    stepsByDate: addSteps(tally.stepsByDate, isDateCertain ? [[today, steps]] : [], today),
    estimatedStepsByDate: addSteps(tally.estimatedStepsByDate, estimates, today),
  };
}

function divideByElapsedTime(
  steps: number,
  startMs: number,
  { timeMs: endMs, utcOffsetMinutes }: ReadingContext,
): [string, number][] {
  const countStepsUntil = (timeMs: number) =>
    Math.round(steps * Math.min(Math.max((timeMs - startMs) / (endMs - startMs), 0), 1));
  const firstMs = Math.max(startMs, endMs - retainedDayCount * msPerDay);
  return listDates(toDate(firstMs, utcOffsetMinutes), toDate(endMs, utcOffsetMinutes)).map(date => {
    const dayStartMs = getDayStartMs(date, utcOffsetMinutes);
    return [date, countStepsUntil(dayStartMs + msPerDay) - countStepsUntil(dayStartMs)];
  });
}

/** Also drops old dates, and moves to today the steps that a fast phone clock dated later. */
function addSteps(
  stepsByDate: Record<string, number>,
  additions: [string, number][],
  today: string,
) {
  const firstDate = addDays(today, -retainedDayCount);
  const sums: Record<string, number> = {};
  for (const [recordedDate, steps] of [...Object.entries(stepsByDate), ...additions]) {
    const date = getEarlierDate(recordedDate, today);
    if (date >= firstDate) {
      sums[date] = (sums[date] ?? 0) + steps;
    }
  }
  return sums;
}
