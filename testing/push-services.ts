import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { createVerifier } from 'fast-jwt';
import { startGoogleSignIn } from './google-sign-in.ts';
import { localServerCertificate } from './tls-certificate.ts';

export interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: unknown;
}

export interface Received<Message> {
  token: string;
  headers: IncomingHttpHeaders;
  message: Message;
}

type Judge<Message> = (path: string, headers: IncomingHttpHeaders, body: Buffer) => Reply | Received<Message>;

/** A push service on this machine. `judge` enforces its documented rules: it refuses a request, or reads it. */
export async function startPushService<Message>(judge: Judge<Message>, accepted: Reply, allowHTTP1 = false) {
  const received: Received<Message>[] = [];
  const sockets = new Set<Socket>();
  const service = {
    url: '',
    received,
    /** Set it to answer a well-formed push otherwise than with success, or to keep it waiting. */
    intercept: (_push: Received<Message>): Reply | undefined | Promise<Reply | undefined> => undefined,
    to: (token: string) => received.filter((push) => push.token === token),
    dropConnections: () => sockets.forEach((socket) => socket.destroy()),
    close() {
      service.dropConnections();
      server.close();
    },
  };
  const server = createSecureServer(
    { ...localServerCertificate(), allowHTTP1 },
    async (request, response) => {
      const content = await buffer(request).catch(() => Buffer.alloc(0));
      const verdict =
        request.method === 'POST' ? judge(request.url, request.headers, content) : { status: 405 };
      const refusal = 'status' in verdict ? verdict : await service.intercept(verdict);
      if (!refusal && 'token' in verdict) received.push(verdict);
      const { status, headers = {}, body = '' } = refusal ?? accepted;
      response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
    },
  );
  server.on('connection', (socket) => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  service.url = `https://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return service;
}

export interface ApnsMessage {
  aps: { alert: { title: string; body: string }; sound?: string; 'interruption-level': string };
  body: Record<string, string>;
}

export async function startApns(bundleId: string, now = Date.now) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentials = {
    key: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
    keyId: 'KEY1234567',
    teamId: 'TEAM123456',
  };
  const verify = createVerifier({
    key: publicKey.export({ type: 'spki', format: 'pem' }),
    algorithms: ['ES256'],
    allowedIss: credentials.teamId,
    complete: true,
    cache: true,
  });
  const refuse = (status: number, reason: string): Reply => ({ status, body: { reason } });

  const service = await startPushService<ApnsMessage>(
    (path, headers, body) => {
      try {
        const { header, payload } = verify(headers.authorization?.replace(/^bearer /, '') ?? '');
        if (header.kid !== credentials.keyId) return refuse(403, 'InvalidProviderToken');
        if (!(now() / 1000 - payload.iat < 3600)) return refuse(403, 'ExpiredProviderToken');
      } catch {
        return refuse(403, 'InvalidProviderToken');
      }
      const token = /^\/3\/device\/([\da-f]{64,})$/.exec(path)?.[1];
      if (!token) return refuse(400, 'BadDeviceToken');
      if (headers['apns-topic'] !== bundleId) return refuse(400, 'DeviceTokenNotForTopic');
      if (headers['apns-push-type'] !== 'alert') return refuse(400, 'InvalidPushType');
      if (!/^(10|5|1)$/.test(String(headers['apns-priority']))) return refuse(400, 'BadPriority');
      if (!/^\d{1,10}$/.test(String(headers['apns-expiration']))) return refuse(400, 'BadExpirationDate');
      if (String(headers['apns-collapse-id']).length > 64) return refuse(400, 'BadCollapseId');
      if (body.length > 4096) return refuse(413, 'PayloadTooLarge');
      return { token, headers, message: JSON.parse(String(body)) };
    },
    { status: 200 },
  );
  return Object.assign(service, { credentials });
}

export interface FcmMessage {
  token: string;
  data: Record<string, string>;
  android: { priority: string; ttl: string; collapse_key: string };
}

export function fcmError(status: number, errorCode: string, message = 'The request failed.'): Reply {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, body: { error: { code: status, message, details } } };
}

export async function startFcm() {
  const signIn = await startGoogleSignIn();
  const service = await startPushService<FcmMessage>(
    (path, headers, body) => {
      if (signIn.scopeOf(headers.authorization) !== 'https://www.googleapis.com/auth/firebase.messaging') {
        return { status: 401, body: { error: { code: 401, status: 'UNAUTHENTICATED' } } };
      }
      if (path !== `/v1/projects/${signIn.account.project_id}/messages:send`) return { status: 404 };
      const { message } = JSON.parse(String(body)) as { message: FcmMessage };
      const wellFormed =
        Object.entries(message.data).every(
          ([key, value]) => typeof value === 'string' && !/^(from$|message_type$|google|gcm)/.test(key),
        ) &&
        Buffer.byteLength(JSON.stringify(message.data)) <= 4096 &&
        /^\d+s$/.test(message.android.ttl) &&
        parseInt(message.android.ttl) <= 28 * 86_400 &&
        /^(normal|high)$/i.test(message.android.priority);
      return wellFormed ? { token: message.token, headers, message } : fcmError(400, 'INVALID_ARGUMENT');
    },
    { status: 200, body: { name: `projects/${signIn.account.project_id}/messages/1` } },
  );
  const closeService = service.close;
  return Object.assign(service, {
    signIn,
    close() {
      closeService();
      signIn.close();
    },
  });
}
