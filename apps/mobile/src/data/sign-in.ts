import { refreshToken, type Tokens } from '@/platform/refresh-token';
import { guestApi } from './api';
import { unwrap } from './api-error';
import { beginSession, heldAccessToken } from './session';
import { ACCOUNT, alreadyShown, write } from './store';
import { defineLocal } from './stored';
import { onSynced, syncNow } from './sync';

/** Only the server can remove a browser's refresh cookie, so a sign-out made offline is told to it later. */
const signOutUntold = defineLocal('sign-out-untold', false, 'device');
let telling: Promise<unknown> = Promise.resolve();

function tellServer(refresh_token?: string, accessToken?: string): void {
  const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
  telling = guestApi
    .POST('/v1/sign-out', { body: { refresh_token }, headers })
    .then(({ response }) => signOutUntold.set(response.status >= 500 && signOutUntold.get()))
    .catch(() => undefined);
}

onSynced(() => signOutUntold.get() && tellServer());

/** Starts a session from any call that answers with tokens. Another account's data is wiped first. */
export async function signInWith(ask: () => Promise<Tokens>): Promise<void> {
  // A sign-out still on its way would take the new cookie with it.
  await telling;
  const tokens = await ask();
  void signOutUntold.set(false).catch(alreadyShown);
  await beginSession(tokens);
  void syncNow();
}

export function signIn(body: { email: string; password: string }): Promise<void> {
  return signInWith(() => unwrap(guestApi.POST('/v1/sign-in', { body })));
}

export function signUp(body: {
  email: string;
  password: string;
  firstName: string;
  lastName: string;
}): Promise<void> {
  return signInWith(() => unwrap(guestApi.POST('/v1/accounts', { body })));
}

/** Wipes the account from this device without waiting for the network. */
export async function signOut(): Promise<void> {
  const accessToken = heldAccessToken();
  const wiped = write({ clear: ACCOUNT, set: {} }).then(() => signOutUntold.set(true));
  const held = await refreshToken.read().catch(() => undefined);
  await Promise.all([wiped, refreshToken.forget()]).catch(alreadyShown);
  tellServer(held, accessToken);
}
