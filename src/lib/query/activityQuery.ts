import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { listActivity } from '../../api/activity';
import type { ApiClient } from '../../api/client';
import { countDaysBetween } from '../../models/dates';
import { queryRoots } from './roots';

export function createActivityQuery(api: ApiClient, from: string, to: string) {
  return queryOptions({
    queryKey: [...queryRoots.activity, from, to],
    queryFn: () => listActivity(api, from, to),
  });
}

/** Home caches each week, and no screen shows it once it has ended. Months stay, for Records. */
export function removeEndedWeeks(queryClient: QueryClient, today: string): void {
  queryClient.removeQueries({
    queryKey: queryRoots.activity,
    predicate({ queryKey }) {
      const [from = '', to = ''] = queryKey.slice(-2).map(String);
      return to < today && countDaysBetween(from, to) < 7;
    },
  });
}
