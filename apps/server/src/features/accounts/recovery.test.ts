import { MINUTE } from '@airline/domain/time';
import { accountCalls } from '@airline/testing/account-calls';
import { httpClient } from '@airline/testing/http';
import { mailsTo, mailTo } from '@airline/testing/outbox';
import { useStack } from '@airline/testing/stack';
import type { Traveller } from '@airline/testing/travellers';
import { describe, expect, test } from 'vitest';

const stack = useStack({ env: { TRUSTED_PROXIES: '127.0.0.1' } });
const { signIn, refresh, statusWith, secondDevice, times, countOf, mailed } = accountCalls(stack);
const from = (address: string) => ({ 'x-forwarded-for': address });

describe('throttles', () => {
  test('guesses sent side by side stop at ten, while the owner signs in from elsewhere and neighbours from there', async () => {
    const [owner, neighbour] = [await stack.signUp(), await stack.signUp()];
    const guesses = await times(14, (index) => signIn(owner.email, `guess ${index}`, from('198.51.100.1')));
    expect([countOf(401, guesses), countOf(429, guesses)]).toEqual([10, 4]);
    expect((await signIn(owner.email, owner.password, from('198.51.100.2'))).status).toBe(200);
    expect((await signIn(neighbour.email, neighbour.password, from('198.51.100.1'))).status).toBe(200);
  });

  test('guessing from many addresses shuts sign-in for five minutes at most, and a reset link still works', async () => {
    const owner = await stack.signUp();
    expect(
      countOf(401, await times(30, (index) => signIn(owner.email, 'a guess', from(`203.0.113.${index}`)))),
    ).toBe(30);
    const shut = await signIn(owner.email, owner.password);
    expect(shut.body.code).toBe('too_many_attempts');
    expect(Number(shut.headers.get('retry-after'))).toBeLessThanOrEqual(300);
    expect((await refresh(owner.tokens.refresh_token)).status).toBe(200);
    await stack.guest.ok('POST', '/v1/forgot-password', owner);
    const token = await mailed(owner.email, 'token');
    expect(
      (await stack.guest.post('/v1/reset-password', { token, password: 'my new password' })).status,
    ).toBe(200);
  });

  test('right passwords do not count', async () => {
    const { email, password } = await stack.signUp();
    for (let count = 0; count < 11; count += 1) expect((await signIn(email, password)).status).toBe(200);
  });

  test('a mailbox cannot be flooded with reset links, and the first one stays good', async () => {
    const { email } = await stack.signUp();
    expect(countOf(429, await times(7, () => stack.guest.post('/v1/forgot-password', { email })))).toBe(2);
    await mailed(email, 'token', 5);
    const token = await mailed(email, 'token');
    expect(
      (await stack.guest.post('/v1/reset-password', { token, password: 'my new password' })).status,
    ).toBe(200);
  });

  test('a verification code cannot be guessed', async () => {
    const traveller = await stack.signUp();
    const guesses = await times(12, (index) =>
      traveller.post('/v1/account/verify-email', { code: `${index}` }),
    );
    expect([countOf(400, guesses), countOf(429, guesses)]).toEqual([10, 2]);
  });
});

describe('the e-mail address', () => {
  const verify = (traveller: Traveller, code: string) => traveller.post('/v1/account/verify-email', { code });
  const isVerified = async (traveller: Traveller) => (await traveller.get('/v1/profile')).body.emailVerified;

  test('only the newest code verifies it, and only for its own account', async () => {
    const [traveller, stranger] = [await stack.signUp(), await stack.signUp()];
    const first = await mailed(traveller.email, 'code');
    await traveller.ok('POST', '/v1/account/verification-code');
    const newest = await mailed(traveller.email, 'code', 2);
    expect((await verify(traveller, first)).body.code).toBe('code_wrong');
    expect((await verify(stranger, newest)).body.code).toBe('code_wrong');
    expect(await isVerified(traveller)).toBe(false);
    await verify(traveller, ` ${newest.slice(0, 4)} ${newest.slice(4)}`);
    expect(await isVerified(traveller)).toBe(true);
  });

  test('a change needs the password and a new code, and the old address is told', async () => {
    const [traveller, other] = [await stack.signUp(), await stack.signUp()];
    const { email, password } = traveller;
    await verify(traveller, await mailed(email, 'code'));
    await stack.guest.ok('POST', '/v1/forgot-password', { email });
    const token = await mailed(email, 'token');
    const change = (to: string, given = password) =>
      traveller.post('/v1/account/email', { email: to, password: given });
    expect((await change('moved@example.com', 'wrong')).body.code).toBe('wrong_password');
    expect((await change(other.email)).body.code).toBe('email_taken');
    expect((await change('Moved@example.com')).status).toBe(204);
    expect(await isVerified(traveller)).toBe(false);
    expect((await stack.guest.post('/v1/reset-password', { token, password })).body.code).toBe(
      'link_expired',
    );
    await mailTo(stack.dataDir, email, /Your email was changed/);
    await verify(traveller, await mailed('moved@example.com', 'code'));
    expect(await isVerified(traveller)).toBe(true);
  });

  test("a code for one's own address cannot verify another's", async () => {
    const traveller = await stack.signUp();
    const code = await mailed(traveller.email, 'code');
    await traveller.ok('POST', '/v1/account/email', {
      email: 'someone-else@example.com',
      password: traveller.password,
    });
    expect((await verify(traveller, code)).body.code).toBe('code_wrong');
  });
});

describe('passwords', () => {
  test('a change ends the other sign-ins at once and keeps this one', async () => {
    const traveller = await stack.signUp();
    const other = await secondDevice(traveller);
    const change = (password: string) =>
      traveller.post('/v1/account/password', { password, newPassword: 'my new password' });
    expect((await change('wrong')).status).toBe(403);
    expect(await statusWith(other.access_token)).toBe(200);
    await change(traveller.password);
    expect([await statusWith(other.access_token), await statusWith(traveller.tokens.access_token)]).toEqual([
      401, 200,
    ]);
    expect((await refresh(other.refresh_token)).status).toBe(400);
    expect((await signIn(traveller.email, traveller.password)).status).toBe(401);
    expect((await signIn(traveller.email, 'my new password')).status).toBe(200);
    await mailTo(stack.dataDir, traveller.email, /Your password was changed/);
  });

  test('a reset link works once, ends every sign-in and verifies the address', async () => {
    const traveller = await stack.signUp();
    expect((await stack.guest.post('/v1/forgot-password', { email: 'nobody@example.com' })).status).toBe(204);
    await stack.guest.ok('POST', '/v1/forgot-password', { email: traveller.email.toUpperCase() });
    const token = await mailed(traveller.email, 'token');
    const replies = await times(3, () =>
      stack.guest.post('/v1/reset-password', { token, password: 'my new password' }),
    );
    expect([countOf(200, replies), countOf(400, replies)]).toEqual([1, 2]);
    const fresh = httpClient(stack.url, replies.find(({ status }) => status === 200)!.body.access_token);
    expect((await fresh.get('/v1/profile')).body.emailVerified).toBe(true);
    expect(await statusWith(traveller.tokens.access_token)).toBe(401);
    expect(await mailsTo(stack.dataDir, 'nobody@example.com')).toEqual([]);
  });

  test('a reset link expires after an hour', async () => {
    const { email, password } = await stack.signUp();
    await stack.guest.ok('POST', '/v1/forgot-password', { email });
    const token = await mailed(email, 'token');
    stack.clock.advance(61 * MINUTE);
    expect((await stack.guest.post('/v1/reset-password', { token, password })).body.code).toBe(
      'link_expired',
    );
  });
});
