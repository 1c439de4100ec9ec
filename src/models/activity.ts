// The server decides the stored distance and kcal. These formulas show a day before it is uploaded.
import type { Schemas } from '../api/types';

type Body = Pick<Schemas['Profile'], 'heightCm' | 'latestWeightKg'>;

const stridePerHeight = 0.45;
const kcalPerKgPerKm = 0.5;
const defaultWeightKg = 60;

export function computeStrideM(heightCm: number): number {
  return (heightCm * stridePerHeight) / 100;
}

export function computeKcal(distanceM: number, weightKg = defaultWeightKg): number {
  return (kcalPerKgPerKm * weightKg * distanceM) / 1000;
}

function toDailyActivity(count: Schemas['StepCount'], body: Body): Schemas['DailyActivity'] {
  const distanceM = count.distanceM || Math.round(count.steps * computeStrideM(body.heightCm));
  return { ...count, distanceM, kcal: computeKcal(distanceM, body.latestWeightKg) };
}

/** Keeps the larger step count of each date, oldest date first. The earlier item wins a tie. */
export function keepLargerCounts<Day extends { date: string; steps: number }>(days: Day[]): Day[] {
  const largestByDate = new Map<string, Day>();
  for (const day of days) {
    if (day.steps > (largestByDate.get(day.date)?.steps ?? -1)) {
      largestByDate.set(day.date, day);
    }
  }
  return [...largestByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}

export function mergeActivity(
  serverDays: Schemas['DailyActivity'][],
  phoneCounts: Schemas['StepCount'][],
  body: Body,
): Schemas['DailyActivity'][] {
  return keepLargerCounts([
    ...serverDays,
    ...phoneCounts.map(count => toDailyActivity(count, body)),
  ]);
}
