import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createActivityQuery } from '../lib/query/activityQuery';
import { mergeActivity } from '../models/activity';
import { useToday } from './clock';
import { useProfile } from './profileQueries';
import { useAccount } from './services';

/**
 * The days of an inclusive range: the larger of the server's and this phone's count for each.
 * With startsEmpty, an uncached range is empty and stale instead of loading, so it is fetched
 * together with the cached queries.
 */
export function useDailyActivity(from: string, to: string, { startsEmpty = false } = {}) {
  const { api, stepSync, pedometerCounter } = useAccount();
  const profile = useProfile();
  const today = useToday();
  const query = useQuery({
    ...createActivityQuery(api, from, to),
    initialData: startsEmpty ? { days: [] } : undefined,
    initialDataUpdatedAt: 0,
  });
  const queuedCounts = useStore(stepSync.log, log => log.queuedCounts);
  const liveSteps = useStore(pedometerCounter.tally, tally => tally.stepsByDate[today] ?? 0);

  const days = useMemo(() => {
    const phoneCounts = [
      ...queuedCounts,
      { date: today, steps: liveSteps, source: 'pedometer' as const },
    ];
    const countsInRange = phoneCounts.filter(
      ({ date, steps }) => steps > 0 && date >= from && date <= to,
    );
    return mergeActivity(query.data?.days ?? [], countsInRange, profile);
  }, [query.data, queuedCounts, liveSteps, today, from, to, profile]);

  return { query, days };
}
