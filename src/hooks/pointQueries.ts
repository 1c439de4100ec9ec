import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { listPointHistory } from '../api/points';
import { createPointsQuery } from '../lib/query/pointsQuery';
import { queryRoots } from '../lib/query/roots';
import { advanceSummary, markExpired } from '../models/points';
import { useToday } from './clock';
import { useAccount } from './services';

const pointKeys = {
  history: (fiscalYear: number) => [...queryRoots.points, 'history', fiscalYear] as const,
};

export function usePointsQuery() {
  const { api } = useAccount();
  const today = useToday();
  return useQuery({
    ...createPointsQuery(api),
    select: summary => advanceSummary(summary, today),
  });
}

export function usePointHistoryQuery(fiscalYear: number) {
  const { api } = useAccount();
  const today = useToday();
  return useInfiniteQuery({
    queryKey: pointKeys.history(fiscalYear),
    queryFn: ({ pageParam }) => listPointHistory(api, fiscalYear, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextBefore,
    select: history =>
      history.pages.flatMap(page => page.lines).map(line => markExpired(line, fiscalYear, today)),
  });
}
