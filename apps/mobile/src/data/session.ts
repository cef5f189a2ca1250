import { SECOND } from '@airline/domain/time';
import { installation } from '@/platform/installation';
import { refreshToken, type Tokens } from '@/platform/refresh-token';
import { ApiError } from './api-error';
import { useOnline } from './connection';
import { ACCOUNT, alreadyShown, entries, loadStore, OWNER, write } from './store';
import { defineLocal, storedAt, useStored } from './stored';
import { answerWithin, READ_TIMEOUT } from './transport';

/** `unreachable` is still signed in. `expired` must sign in again, and keeps its documents until then. */
export type SessionState = 'guest' | 'active' | 'unreachable' | 'expired';

export const owner = storedAt<string | null>(OWNER, null);
export const expired = defineLocal('expired', false);

export function useSession(): SessionState {
  const account = useStored(owner);
  const refused = useStored(expired);
  const online = useOnline();
  if (!account) return 'guest';
  if (refused) return 'expired';
  return online ? 'active' : 'unreachable';
}

export function isSignedIn(): boolean {
  return owner.get() !== null && !expired.get();
}

let access: { token: string; goodUntil: number } | null = null;
let renewal: Promise<void> | null = null;
let generation = 0;
const signOutListeners: (() => unknown)[] = [];

/** Runs whenever an account leaves this device: by signing out, here or in another tab, or by another signing in. */
export function onSignOut(listener: () => unknown): void {
  signOutListeners.push(listener);
}

let lastOwner: string | null = null;
entries.subscribe(() => {
  const left = lastOwner !== null && lastOwner !== owner.get();
  lastOwner = owner.get();
  if (!left) return;
  generation++;
  access = renewal = null;
  for (const listener of signOutListeners) listener();
});

/** Gives a check that throws once the account of this moment has left, so that a late reply is dropped. */
export function sameAccountCheck(): () => void {
  const atStart = generation;
  return () => {
    if (generation !== atStart) throw new ApiError('signed_out');
  };
}

function subjectOf(accessToken: string): string {
  const claims = accessToken.split('.')[1] ?? '';
  return JSON.parse(atob(claims.replaceAll('-', '+').replaceAll('_', '/'))).sub;
}

async function hold(tokens: Tokens): Promise<void> {
  access = { token: tokens.access_token, goodUntil: Date.now() + (tokens.expires_in - 30) * SECOND };
  // If the keychain refuses, the token that it still holds is this one's parent, which the server accepts.
  await refreshToken.keep(tokens.refresh_token).catch(alreadyShown);
  if (expired.get()) await expired.set(false).catch(alreadyShown);
}

export async function beginSession(tokens: Tokens): Promise<void> {
  await loadStore();
  const subject = subjectOf(tokens.access_token);
  const another = owner.get() !== null && owner.get() !== subject;
  if (another) await write({ clear: ACCOUNT, set: {} }).catch(alreadyShown);
  renewal = null;
  await hold(tokens);
  await write({ set: { [OWNER]: JSON.stringify(subject) } }).catch(alreadyShown);
}

async function exchange(): Promise<void> {
  const assertSameAccount = sameAccountCheck();
  const before = access;
  const reply = await answerWithin(READ_TIMEOUT, () =>
    refreshToken.exchange(`${installation.serverUrl}/v1/oauth/token`),
  );
  assertSameAccount();
  const signedInMeanwhile = access !== before;
  if (signedInMeanwhile) return;
  if (reply !== 'refused') {
    const { access_token, expires_in = 0 } = reply;
    if (!access_token) throw new ApiError('offline');
    if (subjectOf(access_token) === owner.get()) return hold({ ...reply, access_token, expires_in });
  }
  access = null;
  await expired.set(true).catch(alreadyShown);
}

/** One exchange at a time, because each rotates the refresh token. Only a clear refusal expires the sign-in. */
export function renew(): Promise<void> {
  const current = (renewal ??= exchange().finally(() => {
    if (renewal === current) renewal = null;
  }));
  return current;
}

/** A token that is good now and is not `rejected`, or nothing when nobody is signed in. */
export async function accessToken(rejected?: string): Promise<string | undefined> {
  if (!isSignedIn()) return undefined;
  if (!access || access.token === rejected || Date.now() >= access.goodUntil) await renew();
  return access?.token;
}

export function heldAccessToken(): string | undefined {
  return access?.token;
}
