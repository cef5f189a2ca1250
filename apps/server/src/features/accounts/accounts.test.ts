import { DAY, HOUR, MINUTE } from '@airline/domain/time';
import { httpClient } from '@airline/testing/http';
import { mailsTo, mailTo } from '@airline/testing/outbox';
import { useStack } from '@airline/testing/stack';
import { newAccount, type Traveller } from '@airline/testing/travellers';
import { eq } from 'drizzle-orm';
import { createDecoder, createSigner } from 'fast-jwt';
import { describe, expect, test } from 'vitest';
import { refuseDemoAccountWhenLive } from './demo-account.ts';
import { accessTokenSigner, ensureDemoAccount, rotateSigningKey, sessions, users } from './index.ts';

const stack = useStack({ env: { TRUSTED_PROXIES: '127.0.0.1' } });

const from = (address: string) => ({ 'x-forwarded-for': address });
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

describe('signing up and in', () => {
  test('an address works in any case, and a password however its letters are composed', async () => {
    const created = await stack.guest.post(
      '/v1/accounts',
      newAccount.build({ email: ' Bjorn@Example.NO ', password: 'blå himmel' }),
    );
    expect(created).toMatchObject({ status: 201, body: { token_type: 'Bearer', expires_in: 900 } });
    expect((await signIn('BJORN@example.no', 'bla\u030a himmel')).status).toBe(200);
    const again = await stack.guest.post('/v1/accounts', newAccount.build({ email: 'bjorn@example.no' }));
    expect(again).toMatchObject({ status: 409, body: { errors: [{ path: 'email', code: 'email_taken' }] } });
  });

  test('each bad field gets its own code', async () => {
    const { body } = await stack.guest.post('/v1/accounts', {
      email: 'kari@',
      password: 'short',
      firstName: ' ',
      lastName: '42',
    });
    expect(body.errors.map(({ code }: { code: string }) => code)).toEqual([
      'email_invalid',
      'password_too_short',
      'name_required',
      'name_invalid',
    ]);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await stack.signUp();
    const [wrong, unknown] = [
      await signIn(email, 'not my password'),
      await signIn('nobody@example.com', 'not my password'),
    ];
    expect(wrong).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    expect(unknown.body).toEqual(wrong.body);
  });

  test('e-mails are in the language of the sign-up', async () => {
    const account = newAccount.build();
    await stack.guest.post('/v1/accounts', account, { 'accept-language': 'nb-NO,nb;q=0.9,en;q=0.8' });
    expect((await mailTo(stack.dataDir, account.email)).subject).toBe(
      'Bekreft e-postadressen din – Borealis Air',
    );
  });

  test('no password, token or link is kept readable', async () => {
    const traveller = await stack.signUp({ password: 'a marker password' });
    await stack.guest.post('/v1/forgot-password', traveller);
    const { access_token, refresh_token } = traveller.tokens;
    const secrets = [traveller.password, access_token, refresh_token, await mailed(traveller.email, 'token')];
    const kept = await stack.everythingKept();
    expect(secrets.filter((secret) => kept.includes(secret))).toEqual([]);
    expect(kept).toContain('$argon2id$');
    expect(await stack.logs()).not.toContain(traveller.email);
  });
});

describe('tokens', () => {
  test('case 14: a refresh whose reply was lost works again ten hours later', async () => {
    const { tokens } = await stack.signUp();
    await refresh(tokens.refresh_token);
    stack.clock.advance(10 * HOUR);
    const retried = await refresh(tokens.refresh_token);
    expect(await statusWith(retried.body.access_token)).toBe(200);
    expect((await refresh(retried.body.refresh_token)).status).toBe(200);
  });

  test('tabs that refresh at once all stay signed in', async () => {
    const { tokens } = await stack.signUp();
    const first = await times(5, () => refresh(tokens.refresh_token));
    expect(countOf(200, await times(5, (index) => refresh(first[index]!.body.refresh_token)))).toBe(5);
  });

  test("a token older than the live one's parent ends that sign-in, and no other", async () => {
    const traveller = await stack.signUp();
    const other = await secondDevice(traveller);
    const live = (await refresh((await refresh(traveller.tokens.refresh_token)).body.refresh_token)).body;
    expect(await refresh(traveller.tokens.refresh_token)).toMatchObject({
      status: 400,
      body: { error: 'invalid_grant' },
    });
    expect((await refresh(live.refresh_token)).body).toEqual({ error: 'invalid_grant' });
    expect([await statusWith(live.access_token), await statusWith(other.access_token)]).toEqual([401, 200]);
  });

  test.each([
    ['grant_type=refresh_token&refresh_token=made-up', 'invalid_grant'],
    ['grant_type=refresh_token', 'invalid_request'],
    ['refresh_token=made-up', 'invalid_request'],
    ['grant_type=password', 'unsupported_grant_type'],
  ])('%s gets the RFC 6749 error %s', async (form, error) => {
    expect(await stack.guest.post('/v1/oauth/token', new URLSearchParams(form))).toMatchObject({
      status: 400,
      body: { error },
    });
  });

  test('a browser gets its refresh token only in an HttpOnly cookie, which needs our header', async () => {
    const { email, password } = await stack.signUp();
    const header = { 'x-refresh-cookie': '1' };
    const reply = await signIn(email, password, header);
    const setCookie = reply.headers.get('set-cookie')!;
    expect(reply.body).not.toHaveProperty('refresh_token');
    expect(setCookie).toMatch(/; HttpOnly; SameSite=Strict$/);
    const cookie = setCookie.split(';')[0]!;
    const exchange = (headers: Record<string, string>) =>
      stack.guest.post('/v1/oauth/token', new URLSearchParams({ grant_type: 'refresh_token' }), headers);
    expect((await exchange({ cookie })).status).toBe(400);
    expect(Object.keys((await exchange({ cookie, ...header })).body)).toEqual([
      'access_token',
      'token_type',
      'expires_in',
    ]);
    const out = await stack.guest.post('/v1/sign-out', undefined, { cookie, ...header });
    expect(out.headers.get('set-cookie')).toContain('Max-Age=0');
    expect((await exchange({ cookie, ...header })).body).toEqual({ error: 'invalid_grant' });
    expect((await exchange(header)).body).toEqual({ error: 'invalid_grant' });
  });

  test('signing out with either token ends both', async () => {
    const traveller = await stack.signUp();
    const other = await secondDevice(traveller);
    await traveller.ok('POST', '/v1/sign-out');
    expect((await refresh(traveller.tokens.refresh_token)).status).toBe(400);
    expect(await statusWith(other.access_token)).toBe(200);
    await stack.guest.ok('POST', '/v1/sign-out', { refresh_token: other.refresh_token });
    expect(await statusWith(other.access_token)).toBe(401);
  });

  test('an expired, unsigned or wrongly signed access token is refused', async () => {
    const { tokens } = await stack.signUp();
    const { header, payload } = createDecoder({ complete: true })(tokens.access_token);
    const claims = { sub: payload.sub, sid: payload.sid };
    const refused = [
      (await accessTokenSigner(stack.ctx(), Date.now() - 16 * MINUTE))(claims),
      createSigner({ algorithm: 'none' })(claims),
      createSigner({ key: 'another key', kid: header.kid })(claims),
      tokens.access_token.replace(/[^.]+$/, ''),
      tokens.refresh_token,
    ];
    expect(await Promise.all(refused.map(statusWith))).toEqual([401, 401, 401, 401, 401]);
    expect(await statusWith((await accessTokenSigner(stack.ctx()))(claims))).toBe(200);
  });

  test('a new signing key signs nobody out', async () => {
    const { tokens } = await stack.signUp();
    await rotateSigningKey(stack.ctx());
    const renewed = (await refresh(tokens.refresh_token)).body;
    const keyOf = (token: string) => createDecoder({ complete: true })(token).header.kid;
    expect(keyOf(renewed.access_token)).not.toBe(keyOf(tokens.access_token));
    expect([await statusWith(renewed.access_token), await statusWith(tokens.access_token)]).toEqual([
      200, 200,
    ]);
  });
});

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

test('the demo account signs in, and stops a server whose airline is live', async () => {
  const live = { ...stack.ctx(), capabilities: () => ({ ...stack.ctx().capabilities(), live: true }) };
  await refuseDemoAccountWhenLive(live);
  const demo = await ensureDemoAccount(stack.ctx());
  expect(await ensureDemoAccount(stack.ctx())).toEqual(demo);
  expect((await signIn(demo.email, demo.password)).status).toBe(200);
  await refuseDemoAccountWhenLive(stack.ctx());
  await expect(refuseDemoAccountWhenLive(live)).rejects.toThrow(/holds the demo account/);
});

test('a sign-in lasts from one summer to the next, and is forgotten after 400 idle days', async () => {
  const [yearly, gone] = [await stack.signUp(), await stack.signUp()];
  stack.clock.advance(380 * DAY);
  const renewed = (await refresh(yearly.tokens.refresh_token)).body;
  stack.clock.advance(21 * DAY);
  expect((await refresh(gone.tokens.refresh_token)).body).toEqual({ error: 'invalid_grant' });
  const { db, jobs } = stack.ctx();
  await jobs.sweep('forget-expired-secrets');
  expect(
    await db.select({ email: users.email }).from(sessions).innerJoin(users, eq(users.id, sessions.userId)),
  ).toEqual([{ email: yearly.email }]);
  expect((await refresh(renewed.refresh_token)).status).toBe(200);
});
