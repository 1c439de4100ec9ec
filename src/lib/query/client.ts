import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import type { Device } from '../../native/device';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The API client fails at once when offline, so nothing waits in a paused state.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: 30_000,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Makes queries refetch when the phone reconnects and when the app returns to the foreground. */
export function connectQueryManagers(device: Device): void {
  onlineManager.setOnline(device.isOnline.get());
  onlineManager.setEventListener(setOnline => device.isOnline.subscribe(setOnline));
  focusManager.setEventListener(setFocused => device.isForeground.subscribe(setFocused));
}
