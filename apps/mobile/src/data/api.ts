import type { paths } from '@airline/api-client';
import createClient from 'openapi-fetch';
import { installation } from '@/platform/installation';
import { ApiError } from './api-error';
import { accessToken, expired, sameAccountCheck } from './session';
import { send } from './transport';

export const serverUrl = installation.serverUrl;

/** A wrong password can be a 401 too, and must not be tried twice. */
async function refusesToken(response: Response): Promise<boolean> {
  if (response.status !== 401) return false;
  const problem = await response
    .clone()
    .json()
    .catch(() => null);
  return problem?.code === 'unauthorized';
}

async function sendSignedIn(request: Request): Promise<Response> {
  const assertSameAccount = sameAccountCheck();
  const token = await accessToken();
  let response = await send(request, token);
  if (token && (await refusesToken(response))) {
    assertSameAccount();
    response = await send(request, await accessToken(token));
  }
  assertSameAccount();
  if (response.status === 401 && expired.get()) throw new ApiError('session_expired', 401);
  return response;
}

/** The server's API, as whoever is signed in. */
export const api = createClient<paths>({ baseUrl: serverUrl, fetch: sendSignedIn });

/** For calls that must not wait on a sign-in. */
export const guestApi = createClient<paths>({ baseUrl: serverUrl, fetch: (request) => send(request) });
