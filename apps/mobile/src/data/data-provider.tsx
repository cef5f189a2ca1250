import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { createSignal, useSignal } from '@/signal';
import { keepInSync } from './lifecycle';
import { queryClient } from './query-client';
import { loadStore } from './store';

const loaded = createSignal(false);
void loadStore().then(() => loaded.set(true));

/** Shows its children once the disk has been read. It never waits for the network. */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const ready = useSignal(loaded);
  useEffect(() => (ready ? keepInSync() : undefined), [ready]);
  return <QueryClientProvider client={queryClient}>{ready && children}</QueryClientProvider>;
}
