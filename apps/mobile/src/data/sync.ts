import { SECOND, type Instant } from '@airline/domain/time';
import { airline } from './airline';
import { errorCode } from './api-error';
import { reachable } from './connection';
import { oneAtATime, syncedResources } from './resource';
import { isSignedIn } from './session';
import { alreadyShown } from './store';
import { defineLocal, useStored } from './stored';
import { upcoming } from './trips';

const lastSync = defineLocal<Instant | null>('last-sync', null);
const listeners = new Set<() => unknown>();

export function useLastSync(): Instant | null {
  return useStored(lastSync);
}

/** Runs after each sync that reached the server, a guest's too: the moment to send an outbox. */
export function onSynced(listener: () => unknown): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

let failures = 0;
let retry: ReturnType<typeof setTimeout> | undefined;

export function stopRetrying(): void {
  clearTimeout(retry);
}

/** Brings every stored resource up to date, and tells whether the server was reached. It never rejects. */
export const syncNow = oneAtATime(async (): Promise<boolean> => {
  stopRetrying();
  const signedIn = isSignedIn();
  const essential = signedIn ? upcoming : airline;
  const others = syncedResources.filter(
    (each) => each !== essential && (signedIn || each.scope === 'device'),
  );
  // A failing extra keeps its last answer, and must not make the whole app look offline.
  const extras = Promise.allSettled(others.map((resource) => resource.refresh()));
  const outcome = await essential.refresh().then(
    () => 'synced',
    (error: unknown) => errorCode(error),
  );
  const reached = outcome === 'synced' || outcome === 'session_expired' || outcome === 'signed_out';
  reachable.set(reached);
  failures = reached ? 0 : failures + 1;
  if (!reached) {
    retry = setTimeout(syncNow, Math.min(2 ** (failures - 1), 20) * SECOND * (0.75 + Math.random() / 2));
    return false;
  }
  if (outcome === 'synced' && signedIn && isSignedIn()) void lastSync.set(Date.now()).catch(alreadyShown);
  await extras;
  for (const listener of listeners) listener();
  return true;
});
