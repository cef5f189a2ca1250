import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { Agent, request as send, type Dispatcher } from 'undici';

export interface Fault {
  /** Waited for before the request goes on. */
  before?: () => Promise<unknown>;
  /** How often the request is delivered: 0 loses it, 2 duplicates it. */
  deliveries?: 0 | 1 | 2;
  /** Waited for once the target has answered, and before the caller hears of it. */
  after?: () => Promise<unknown>;
  /** What the caller gets in place of the answer. */
  reply?: 'cut' | 'silence' | 'bad_gateway';
}

export const FAULTS = {
  requestLost: { deliveries: 0, reply: 'cut' },
  replyLost: { reply: 'cut' },
  duplicate: { deliveries: 2 },
  hang: { deliveries: 0, reply: 'silence' },
  errorBeforeCommit: { deliveries: 0, reply: 'bad_gateway' },
  errorAfterCommit: { reply: 'bad_gateway' },
} satisfies Record<string, Fault>;

/** Is given the method and path, as in "POST /payments/1/confirmation". */
export type FaultChoice = (call: string) => Fault | undefined;

export interface FaultProxy {
  url: string;
  /** Chooses the fault of every call from now on. With no argument, the faults stop. */
  decide(choose?: FaultChoice): void;
  /** Spoils the next call that matches. */
  once(call: RegExp, fault: Fault): void;
  close(): Promise<void>;
}

/** Stands on the wire between two real processes, so neither needs a switch for testing. */
export async function startFaultProxy(target: string): Promise<FaultProxy> {
  const dispatcher = new Agent();
  const waiting: { call: RegExp; fault: Fault }[] = [];
  let choose: FaultChoice | undefined;

  function faultFor(call: string): Fault {
    const at = waiting.findIndex((entry) => entry.call.test(call));
    return (at < 0 ? choose?.(call) : waiting.splice(at, 1)[0]?.fault) ?? {};
  }

  async function relay(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const body = await buffer(request);
    const { before, deliveries = 1, after, reply } = faultFor(`${request.method} ${request.url}`);
    const { host, connection, ...headers } = request.headers;
    const deliver = async (): Promise<[Dispatcher.ResponseData, Buffer]> => {
      const answer = await send(target + request.url, { dispatcher, method: request.method, headers, body });
      return [answer, await buffer(answer.body)];
    };

    await before?.();
    const [delivered] = await Promise.all(Array.from({ length: deliveries }, deliver));
    await after?.();
    if (reply === 'silence') return;
    if (reply === 'bad_gateway') response.writeHead(502).end('Bad Gateway');
    else if (reply === 'cut' || !delivered) response.destroy();
    else response.writeHead(delivered[0].statusCode, delivered[0].headers).end(delivered[1]);
  }

  const server = createServer((request, response) => {
    relay(request, response).catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    decide: (next) => void (choose = next),
    once: (call, fault) => void waiting.push({ call, fault }),
    async close() {
      server.close().closeAllConnections();
      await Promise.all([once(server, 'close'), dispatcher.destroy()]);
    },
  };
}
