import type { QueryClient } from '@tanstack/react-query';

import type { DeviceFlag } from '../../native/device';
import { staleQueriesByMessage } from './staleQueries';

const readyTimeoutMs = 2000;

/**
 * The socket's ready message refetches Home and whatever staff can change. While it is expected,
 * screens do not refetch those queries themselves, so opening the app fetches each one once.
 */
export function createRefetchGate(queryClient: QueryClient, isForeground: DeviceFlag) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const isOpen = () => timer === undefined;

  function open() {
    clearTimeout(timer);
    timer = undefined;
  }

  function closeUntilReady() {
    clearTimeout(timer);
    timer = setTimeout(() => {
      open();
      for (const queryKey of staleQueriesByMessage.ready) {
        void queryClient.refetchQueries(
          { queryKey, type: 'active', stale: true },
          { cancelRefetch: false },
        );
      }
    }, readyTimeoutMs);
  }

  return {
    open,
    start(): () => void {
      for (const queryKey of staleQueriesByMessage.ready) {
        queryClient.setQueryDefaults(queryKey, {
          refetchOnMount: isOpen,
          refetchOnWindowFocus: isOpen,
        });
      }
      closeUntilReady();
      const unsubscribe = isForeground.subscribe(hasReturned => hasReturned && closeUntilReady());
      return () => {
        unsubscribe();
        open();
      };
    },
  };
}
