import type { Schemas } from '../api/types';
import { getWeekStart, parseDate } from './dates';

export type RankingScope = Schemas['RankingScope'];
export type RankingPeriod = Schemas['RankingPeriod'];

export const rankingScopes: RankingScope[] = [
  'overall',
  'age_band',
  'gender',
  'municipality',
  'district',
];
export const rankingPeriods: RankingPeriod[] = ['today', 'week', 'month'];

export function getPeriodStart(period: RankingPeriod, today: string): string {
  return { today, week: getWeekStart(today), month: parseDate(today).format('YYYY-MM-01') }[period];
}

/** Returns the profile value that decides the resident's group in scope. */
export function getGroupValue(scope: RankingScope, profile: Schemas['Profile']): string | number {
  return {
    overall: '',
    age_band: profile.birthYear,
    gender: profile.gender,
    municipality: profile.municipality,
    district: profile.districtId,
  }[scope];
}
