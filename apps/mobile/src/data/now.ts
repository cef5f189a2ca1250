import type { Instant } from '@airline/domain/time';
import { createSignal, useSignal } from '@/signal';

export const now = createSignal(Date.now());

/** The time, moving every few seconds, for rules that a screen shows. */
export function useNow(): Instant {
  return useSignal(now);
}
