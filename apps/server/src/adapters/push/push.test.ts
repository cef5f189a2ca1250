import { HOUR, MINUTE, SECOND } from '@airline/domain/time';
import { fcmError, startApns, startFcm, type Reply } from '@airline/testing/push-services';
import { startWebPush } from '@airline/testing/web-push-service';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import type { AlertChannel, Delivery } from './alert-channel.ts';
import { createApnsChannel } from './apns-channel.ts';
import { createFcmChannel } from './fcm-channel.ts';
import { KNOWN_WEB_PUSH_HOSTS } from './settings.ts';
import { createWebPushChannel } from './web-push-channel.ts';

let time = Date.now();
const now = () => time;
const bundleId = 'example.borealis.travel';
const data = {
  type: 'delay',
  link: '/status/XY2-OSL-2027-03-28',
  notificationId: '7',
  flightId: 'XY2-OSL-2027-03-28',
};
const words = { title: 'XY2 til Tromsø er forsinket', body: 'Ny avgang "10:45".' };

const apns = await startApns(bundleId, now);
const fcm = await startFcm();
const browsers = await startWebPush();
const keys = generateVAPIDKeys();
const webOptions = { keys, subject: 'mailto:help@borealis.example', hosts: [browsers.host] };
const apple = createApnsChannel({ url: apns.url, bundleId, ...apns.credentials }, now);
const google = createFcmChannel(fcm.url, fcm.signIn.account, now);
const web = createWebPushChannel(webOptions, now);
const iphone = 'ab'.repeat(32);

function send(channel: AlertChannel, token: string, urgency: Delivery['urgency'] = 'normal') {
  return channel.send(token, words.title, words.body, data, {
    urgency,
    collapseKey: 'times',
    expiresAt: time + HOUR,
  });
}

beforeEach(() => {
  for (const service of [apns, fcm, browsers]) {
    service.received.length = 0;
    service.intercept = () => undefined;
  }
});
afterAll(async () => {
  for (const closable of [apple, google, web, apns, fcm, browsers]) await closable.close();
});

describe('APNs', () => {
  test('takes an alert with its data where the app reads it, and a silent one with no sound', async () => {
    expect(await send(apple, iphone, 'urgent')).toEqual({ outcome: 'sent' });
    await send(apple, iphone, 'silent');
    const [urgent, silent] = apns.received;
    expect(urgent?.headers['apns-collapse-id']).toBe('times');
    expect(urgent?.message).toMatchObject({
      aps: { alert: words, sound: 'default', 'interruption-level': 'time-sensitive' },
      body: data,
    });
    expect(silent?.message.aps).toEqual({
      alert: words,
      'thread-id': data.flightId,
      'interruption-level': 'passive',
    });
  });

  test('keeps its provider token for 20 minutes, and renews it within the hour', async () => {
    for (const minutes of [61, 20, 41]) {
      time += minutes * MINUTE;
      await send(apple, iphone);
    }
    const [first, second, third] = apns.received.map((push) => push.headers.authorization);
    expect([second === first, third === first, apns.received.length]).toEqual([true, false, 3]);
  });

  test('signs afresh once told that its provider token has expired', async () => {
    await send(apple, iphone);
    const stale = apns.received[0]?.headers.authorization;
    apns.intercept = ({ headers }) =>
      headers.authorization === stale ? { status: 403, body: { reason: 'ExpiredProviderToken' } } : undefined;
    expect(await send(apple, iphone)).toMatchObject({ outcome: 'retry', afterMs: 0 });
    expect(await send(apple, iphone)).toEqual({ outcome: 'sent' });
  });

  test.each<[Reply, object]>([
    [
      { status: 410, body: { reason: 'Unregistered', timestamp: 1234 } },
      { outcome: 'dead', since: 1234 },
    ],
    [{ status: 400, body: { reason: 'BadDeviceToken' } }, { outcome: 'refused' }],
    [{ status: 400, body: { reason: 'DeviceTokenNotForTopic' } }, { outcome: 'refused' }],
    [
      { status: 429, body: { reason: 'TooManyRequests' } },
      { outcome: 'retry', afterMs: 5 * SECOND },
    ],
    [
      { status: 503, body: { reason: 'Shutdown' } },
      { outcome: 'retry', afterMs: 15 * MINUTE },
    ],
  ])('answers %j', async (reply, result) => {
    apns.intercept = () => reply;
    expect(await send(apple, iphone)).toMatchObject(result);
  });

  test('a connection that drops means a retry, over a new one', async () => {
    apns.intercept = () => void apns.dropConnections();
    expect(await send(apple, iphone)).toMatchObject({ outcome: 'retry' });
    apns.intercept = () => undefined;
    await expect.poll(() => send(apple, iphone)).toEqual({ outcome: 'sent' });
  });

  test('a token is hexadecimal, in either case', () => {
    expect(apple.parseToken(iphone.toUpperCase())).toBe(iphone);
    expect(apple.parseToken(`${iphone}/../x`)).toBeNull();
  });
});

describe('FCM', () => {
  test('takes a data message in the keys that the app reads', async () => {
    expect(await send(google, 'pixel:1', 'urgent')).toEqual({ outcome: 'sent' });
    expect(fcm.received[0]?.message).toEqual({
      token: 'pixel:1',
      data: {
        title: words.title,
        message: words.body,
        channelId: 'urgent',
        tag: 'times',
        body: JSON.stringify(data),
      },
      android: { priority: 'HIGH', ttl: '3600s', collapse_key: 'times' },
    });
  });

  test('many sends share one access token, which is renewed before it expires', async () => {
    const before = fcm.signIn.tokensGranted();
    time += 58 * MINUTE;
    await Promise.all(Array.from({ length: 20 }, (_, index) => send(google, `pixel:${index}`)));
    expect([fcm.signIn.tokensGranted() - before, fcm.received.length]).toEqual([1, 20]);
  });

  test('a service account that Google does not know leaves the alert to be retried', async () => {
    const stranger = createFcmChannel(
      fcm.url,
      { ...fcm.signIn.account, client_email: 'other@example.com' },
      now,
    );
    expect(await send(stranger, 'pixel:1')).toMatchObject({
      outcome: 'retry',
      reason: expect.stringContaining('400'),
    });
  });

  test.each<[Reply, object]>([
    [fcmError(404, 'UNREGISTERED'), { outcome: 'dead' }],
    [
      fcmError(400, 'INVALID_ARGUMENT', 'The registration token is not a valid FCM registration token'),
      { outcome: 'dead' },
    ],
    [fcmError(400, 'INVALID_ARGUMENT', 'Message is too big'), { outcome: 'refused' }],
    [fcmError(403, 'SENDER_ID_MISMATCH'), { outcome: 'refused' }],
    [{ status: 404, body: '<html>Not found</html>' }, { outcome: 'refused' }],
    [fcmError(429, 'QUOTA_EXCEEDED'), { outcome: 'retry', afterMs: MINUTE }],
    [
      { ...fcmError(429, 'QUOTA_EXCEEDED'), headers: { 'retry-after': '7' } },
      { outcome: 'retry', afterMs: 7000 },
    ],
    [
      { status: 502, body: '<html>Bad gateway</html>' },
      { outcome: 'retry', afterMs: 10 * SECOND },
    ],
  ])('answers %j', async (reply, result) => {
    fcm.intercept = () => reply;
    expect(await send(google, 'pixel:1')).toMatchObject(result);
  });
});

describe('Web Push', () => {
  const subscription = browsers.subscribe(keys.publicKey);
  const token = JSON.stringify(subscription);

  test('takes an alert that only the subscribed browser can read', async () => {
    expect(await send(web, token, 'silent')).toEqual({ outcome: 'sent' });
    expect(browsers.received[0]).toMatchObject({
      headers: { ttl: '3600', urgency: 'low', topic: 'times' },
      message: { ...words, data, urgency: 'silent', tag: 'times' },
    });
  });

  test('a subscription made for another server is refused', async () => {
    const foreign = browsers.subscribe(generateVAPIDKeys().publicKey);
    expect(await send(web, JSON.stringify(foreign))).toEqual({ outcome: 'refused', reason: 'HTTP 403' });
  });

  test.each<[Reply, object]>([
    [{ status: 404 }, { outcome: 'dead' }],
    [{ status: 410 }, { outcome: 'dead' }],
    [{ status: 307, headers: { location: `${browsers.url}/elsewhere` } }, { outcome: 'refused' }],
    [
      { status: 429, headers: { 'retry-after': '30' } },
      { outcome: 'retry', afterMs: 30 * SECOND },
    ],
    [{ status: 500 }, { outcome: 'retry' }],
  ])('answers %j', async (reply, result) => {
    browsers.intercept = () => reply;
    expect(await send(web, token)).toMatchObject(result);
  });

  test('nothing is sent to a host that is not on the list', async () => {
    const strict = createWebPushChannel({ ...webOptions, hosts: KNOWN_WEB_PUSH_HOSTS }, now);
    expect(await send(strict, token)).toMatchObject({ outcome: 'refused' });
    expect(browsers.received).toEqual([]);
  });

  test.each([
    ['https://push.example/send/abc', true],
    ['https://eu.notify.example/w/?token=abc', true],
    ['http://push.example/send/abc', false],
    ['https://push.example:8443/send/abc', false],
    ['https://push.example.other.example/abc', false],
    ['https://push.example@other.example/abc', false],
    ['https://othernotify.example/abc', false],
  ])('the address %s is accepted: %s', (endpoint, accepted) => {
    const { parseToken } = createWebPushChannel(
      { ...webOptions, hosts: ['push.example', '*.notify.example'] },
      now,
    );
    expect(parseToken(JSON.stringify({ ...subscription, endpoint })) !== null).toBe(accepted);
  });

  test('a subscription with a broken key is not accepted', () => {
    const broken = { ...subscription, keys: { ...subscription.keys, p256dh: 'A'.repeat(87) } };
    expect([web.parseToken(JSON.stringify(broken)), web.parseToken('{')]).toEqual([null, null]);
  });
});
