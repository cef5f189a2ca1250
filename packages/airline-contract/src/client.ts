import { Agent, request } from 'undici';
import { z } from 'zod';
import { airlineProblem, AirlineRefusal } from './errors.ts';
import { operations, type AirlineApi, type Operation, type OperationName } from './operations.ts';

/** No usable answer came. Unlike after a refusal, the airline may or may not have done what was asked. */
export class AirlineUnavailable extends Error {}

export interface ClientOptions {
  url: string;
  key: string;
  timeoutMs: (operation: OperationName) => number;
  /** Wraps every call, for measuring or for failing fast. */
  around?: <Result>(operation: OperationName, call: () => Promise<Result>) => Promise<Result>;
}

interface Input {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

function addressOf(operation: Operation, { params, query = {} }: Input): string {
  const path = operation.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  );
  const given = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, `${value}`]],
  );
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}

/** Calls an airline over HTTP, and checks every answer against the contract. */
export function createAirlineClient(options: ClientOptions): AirlineApi {
  const dispatcher = new Agent({ connections: 256 });
  const around = options.around ?? ((_, call) => call());

  async function exchange(name: OperationName, input: Input): Promise<{ status: number; answer: unknown }> {
    const operation: Operation = operations[name];
    const hasBody = input.body !== undefined;
    let status: number | undefined;
    try {
      const response = await request(options.url + addressOf(operation, input), {
        dispatcher,
        method: operation.method,
        headers: {
          authorization: `Bearer ${options.key}`,
          ...(hasBody && { 'content-type': 'application/json' }),
        },
        body: hasBody ? JSON.stringify(input.body) : null,
        signal: AbortSignal.timeout(options.timeoutMs(name)),
      });
      status = response.statusCode;
      return { status, answer: await response.body.json() };
    } catch (error) {
      // A parser's message quotes the text that it was given, so only the kind of failure is passed on.
      const { code, name: kind } = error as NodeJS.ErrnoException;
      const reason = typeof code === 'string' ? code : kind;
      throw new AirlineUnavailable(
        `${name} got ${status ? `${status} with no JSON` : 'no answer'} (${reason}).`,
      );
    }
  }

  async function call(name: OperationName, input: Input): Promise<unknown> {
    const { status, answer } = await exchange(name, input);
    if (status >= 300) {
      const problem = airlineProblem.safeParse(answer).data;
      if (!problem || status >= 500 || problem.code === 'unauthorized') {
        throw new AirlineUnavailable(`${name} got ${status} ${problem?.code ?? 'with no known code'}.`);
      }
      throw new AirlineRefusal(problem.code, problem.detail);
    }
    const result = operations[name].response.safeParse(answer);
    if (!result.success)
      throw new AirlineUnavailable(`${name} broke the contract: ${z.prettifyError(result.error)}`);
    return result.data;
  }

  const names = Object.keys(operations) as OperationName[];
  return Object.fromEntries(
    names.map((name) => [name, (input: Input) => around(name, () => call(name, input))]),
  ) as unknown as AirlineApi;
}
