import { useMutation, useQuery } from '@tanstack/react-query';

import { getEvent, listEvents } from '../api/events';
import type { Schemas } from '../api/types';
import { submitCheckin } from '../lib/checkin';
import { queryRoots } from '../lib/query/roots';
import type { CheckinCode } from '../models/checkinCode';
import { msPerMinute } from '../models/dates';
import { useClockValue } from './clock';
import { useAccount, useServices } from './services';

const eventKeys = {
  list: [...queryRoots.events, 'list'] as const,
  detail: (eventId: string) => [...queryRoots.events, 'detail', eventId] as const,
};

/** The start of the current minute in epoch milliseconds. Events start and end on a minute. */
export function useCurrentMinute(): number {
  const { clock } = useServices();
  return useClockValue(() => Math.floor(clock.now() / msPerMinute) * msPerMinute);
}

export function useEventsQuery() {
  const { api } = useAccount();
  return useQuery({ queryKey: eventKeys.list, queryFn: () => listEvents(api) });
}

/** Starts from the stored list, so that it opens offline. */
export function useEventQuery(eventId: string) {
  const { api, queryClient } = useAccount();
  const list = queryClient.getQueryState<Schemas['EventList']>(eventKeys.list);
  return useQuery({
    queryKey: eventKeys.detail(eventId),
    queryFn: () => getEvent(api, eventId),
    initialData: list?.data?.events.find(event => event.id === eventId),
    initialDataUpdatedAt: list?.dataUpdatedAt,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useCheckinMutation() {
  const account = useAccount();
  return useMutation({
    mutationFn: (checkinCode: CheckinCode) => submitCheckin(account, checkinCode),
    // A refusal too can mean that the list is out of date. The result does not wait for the refetch.
    onSettled() {
      void account.queryClient.invalidateQueries({ queryKey: queryRoots.events });
      void account.queryClient.invalidateQueries({ queryKey: queryRoots.points });
    },
  });
}
