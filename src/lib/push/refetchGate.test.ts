import { QueryObserver } from '@tanstack/react-query';

import { createPhone, createPhoneFlag } from '../../../dev/standIns/phone';
import { createQueryClient } from '../query/client';
import { queryRoots } from '../query/roots';
import { createRefetchGate } from './refetchGate';

/** Shows a stale cached balance just after the app opens, and returns the balance's fetch function. */
function mountStaleQuery() {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValue(520);
  createRefetchGate(queryClient, createPhoneFlag(createPhone(), 'isForeground')).start();
  queryClient.setQueryData(queryRoots.points, 500, { updatedAt: 1 });
  new QueryObserver(queryClient, { queryKey: queryRoots.points, queryFn }).subscribe(() => {});
  return queryFn;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a screen leaves the refetch to the expected ready message', () => {
  expect(mountStaleQuery()).not.toHaveBeenCalled();
});

test('the refetch happens after 2 seconds when no socket connects', async () => {
  const queryFn = mountStaleQuery();
  await jest.advanceTimersByTimeAsync(2000);
  expect(queryFn).toHaveBeenCalledTimes(1);
});
