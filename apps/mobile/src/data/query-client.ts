import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './api-error';
import { isOnline } from './connection';
import { onSignOut } from './session';

/** For what is only ever read online, such as offers and seat maps. It is never written to disk. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a call fails with a message. By default it would wait in a queue, and an action would happen unasked later.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) =>
        failures < 1 && isOnline() && error instanceof ApiError && error.code === 'offline',
    },
    // A finished mutation would otherwise keep its variables, card details among them.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

onSignOut(() => queryClient.clear());
