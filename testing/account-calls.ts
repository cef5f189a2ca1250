import { httpClient } from './http.ts';
import { mailTo } from './outbox.ts';
import type { Stack } from './stack.ts';
import type { Traveller } from './travellers.ts';

/** The calls that tests of sign-in make again and again. */
export function accountCalls(stack: Stack) {
  const signIn = (email: string, password: string, headers = {}) =>
    stack.guest.post('/v1/sign-in', { email, password }, headers);
  const refresh = (refresh_token: string) =>
    stack.guest.post('/v1/oauth/token', new URLSearchParams({ grant_type: 'refresh_token', refresh_token }));
  const statusWith = async (accessToken: string) =>
    (await httpClient(stack.url, accessToken).get('/v1/trips')).status;
  const secondDevice = async ({ email, password }: Traveller) => (await signIn(email, password)).body;
  const times = <Result>(count: number, make: (index: number) => Promise<Result>) =>
    Promise.all(Array.from({ length: count }, (_, index) => make(index)));
  const countOf = (status: number, replies: { status: number }[]) =>
    replies.filter((reply) => reply.status === status).length;

  async function mailed(email: string, parameter: 'code' | 'token', nth = 1) {
    const { link } = await mailTo(stack.dataDir, email, new RegExp(`\\?${parameter}=`), nth);
    return new URL(link).searchParams.get(parameter)!;
  }

  return { signIn, refresh, statusWith, secondDevice, times, countOf, mailed };
}
