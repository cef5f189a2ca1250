import { once } from 'node:events';
import { connect, constants, type ClientHttp2Session, type IncomingHttpHeaders } from 'node:http2';
import { SECOND } from '@airline/domain/time';

export interface Answer {
  status: number;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface Http2Client {
  /** Rejects when no answer comes. */
  post(path: string, headers: Record<string, string>, body: string): Promise<Answer>;
  close(): void;
}

export interface ClientCertificate {
  cert: string | Buffer;
  key: string | Buffer;
  passphrase?: string | undefined;
}

const TIMEOUT = 15 * SECOND;

function exchange(
  session: ClientHttp2Session,
  headers: Record<string, string>,
  body: string,
): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const stream = session.request(headers);
    let answer: Answer | undefined;
    const timer = setTimeout(() => {
      stream.close(constants.NGHTTP2_CANCEL);
      // A connection that has died unnoticed looks just like this, so the next request opens another.
      session.close();
      reject(new Error('The request timed out.'));
    }, TIMEOUT);
    stream.on('response', (given) => {
      answer = { status: Number(given[':status']), headers: given, body: '' };
    });
    stream.on('data', (chunk: Buffer) => {
      if (answer) answer.body += chunk.toString();
    });
    stream.on('error', reject);
    stream.on('close', () => {
      clearTimeout(timer);
      if (answer) resolve(answer);
      else reject(new Error('The connection closed before the answer.'));
    });
    stream.end(body);
  });
}

/** One long-lived connection, as Apple and Google ask for, opened on first use and again once it has ended. */
export function createHttp2Client(origin: string, certificate?: ClientCertificate): Http2Client {
  let current: { session: ClientHttp2Session; ready: Promise<unknown> } | undefined;

  function open(): NonNullable<typeof current> {
    const session = connect(origin, { ...certificate, maxSessionMemory: 100 });
    // Each request in flight reports the failure itself.
    session.on('error', () => {});
    session.unref();
    // Streams opened before the server has stated its limit may be refused.
    const ready = once(session, 'remoteSettings', { signal: AbortSignal.timeout(TIMEOUT) });
    ready.catch(() => session.destroy());
    return { session, ready };
  }

  return {
    async post(path, headers, body) {
      if (!current || current.session.closed || current.session.destroyed) current = open();
      const { session, ready } = current;
      await ready;
      return exchange(session, { ':method': 'POST', ':path': path, ...headers }, body);
    },
    close: () => current?.session.close(),
  };
}
