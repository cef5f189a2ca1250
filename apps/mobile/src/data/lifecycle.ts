import { MINUTE, SECOND } from '@airline/domain/time';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { network } from '@/platform/network';
import { isOnline, linked, reachable, unanswered } from './connection';
import { applyLanguage } from './language-choice';
import { now } from './now';
import { expired, renew } from './session';
import { stopRetrying, syncNow } from './sync';

async function wake(): Promise<void> {
  now.set(Date.now());
  applyLanguage();
  // A keychain that was locked can look empty, which is no reason to ask for a password once it opens.
  if (expired.get()) await renew().catch(() => undefined);
  await syncNow();
}

/** Syncs now, on return to the foreground, on reconnecting and every few minutes. Gives the way to stop. */
export function keepInSync(): () => void {
  const inForeground = (): boolean => AppState.currentState !== 'background';
  const reportOnline = (): void => onlineManager.setOnline(isOnline());
  const clock = setInterval(() => now.set(Date.now()), 10 * SECOND);
  const routine = setInterval(() => inForeground() && isOnline() && syncNow(), 5 * MINUTE);
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void wake();
  });
  const stops = [
    linked.subscribe(reportOnline),
    reachable.subscribe(reportOnline),
    linked.subscribe(() => linked.get() && void syncNow()),
    unanswered.subscribe(() => reachable.get() && void checkConnection()),
    network.watch(linked.set),
  ];
  void wake();
  return () => {
    for (const stop of stops) stop();
    clearInterval(clock);
    clearInterval(routine);
    appState.remove();
    stopRetrying();
  };
}

let lastCheck = 0;

/** A sync's own requests can go unanswered too, so this must not feed itself. */
async function checkConnection(): Promise<void> {
  if (Date.now() - lastCheck < 10 * SECOND) return;
  lastCheck = Date.now();
  await syncNow();
}
