import { router, useLocalSearchParams, type Href } from 'expo-router';
import { onSignOut } from '@/data';
import { createSignal } from '@/signal';

/** The address follows the traveller between sign-in, sign-up and reset, but stays out of the browser's history. */
export const typedEmail = createSignal('');
onSignOut(() => typedEmail.set(''));

/** Starts afresh at `path`, with no sign-in screen left to go back to. */
export function restartAt(path: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(path);
}

interface Entrance {
  /** Leads to where the traveller was going. */
  carryOn: () => void;
  /** A link to another sign-in screen that keeps that place. */
  linkTo: (pathname: '/sign-in' | '/sign-up' | '/forgot-password') => Href;
}

export function useEntrance(): Entrance {
  const given = useLocalSearchParams().next;
  // Anyone can make a link with `next`, so it may lead only to a screen of this app.
  const next = typeof given === 'string' && /^\/\w/.test(given) ? given : undefined;
  return {
    carryOn: () => (next ? router.dismissTo(next as Href) : restartAt('/trips')),
    linkTo: (pathname) => ({ pathname, params: next ? { next } : {} }),
  };
}
