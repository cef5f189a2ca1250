import { createSignal, useSignal } from '@/signal';

/** Whether the device has any link. */
export const linked = createSignal(true);
/** Whether the last sync got through. A captive portal or a failing server has a link and no answer. */
export const reachable = createSignal(true);
/** Counts requests that got no answer. Sync then finds out whether it was more than bad luck. */
export const unanswered = createSignal(0);

export function isOnline(): boolean {
  return linked.get() && reachable.get();
}

export function useOnline(): boolean {
  const hasLink = useSignal(linked);
  return useSignal(reachable) && hasLink;
}
