import { DAY, HOUR, MINUTE } from '@airline/domain/time';
import { accountCalls } from '@airline/testing/account-calls';
import { mailTo } from '@airline/testing/outbox';
import { useStack } from '@airline/testing/stack';
import { newAccount } from '@airline/testing/travellers';
import { eq } from 'drizzle-orm';
import { createDecoder, createSigner } from 'fast-jwt';
import { describe, expect, test } from 'vitest';
import { refuseDemoAccountWhenLive } from './demo-account.ts';
import { accessTokenSigner, ensureDemoAccount, rotateSigningKey, sessions, users } from './index.ts';

const stack = useStack();
const { signIn, refresh, statusWith, secondDevice, times, countOf, mailed } = accountCalls(stack);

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
