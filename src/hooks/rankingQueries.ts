import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getRanking } from '../api/ranking';
import { queryRoots } from '../lib/query/roots';
import {
  getGroupValue,
  getPeriodStart,
  type RankingPeriod,
  type RankingScope,
} from '../models/ranking';
import { useToday } from './clock';
import { useProfile } from './profileQueries';
import { useAccount } from './services';

const refetchIntervalMs = 300_000;
const newPeriodRefetchIntervalMs = 20_000;

const rankingKeys = {
  // With groupValue, a list that was cached before a profile edit never appears under the new group's name.
  list: (scope: RankingScope, groupValue: string | number, period: RankingPeriod) =>
    [...queryRoots.ranking, scope, groupValue, period] as const,
};

/** Fetches only while the screen is in front, and sooner while a new period has no list yet. */
export function useRankingQuery(scope: RankingScope, period: RankingPeriod) {
  const { api } = useAccount();
  const periodStart = getPeriodStart(period, useToday());
  return useQuery({
    queryKey: rankingKeys.list(scope, getGroupValue(scope, useProfile()), period),
    queryFn: () => getRanking(api, scope, period),
    enabled: useIsFocused(),
    refetchInterval: ({ state: { data } }) =>
      data?.updatedAt && data.periodStart === periodStart
        ? refetchIntervalMs
        : newPeriodRefetchIntervalMs,
  });
}
