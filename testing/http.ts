export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, and otherwise the text. */
  body: ReturnType<typeof JSON.parse>;
  bytes: Buffer;
}

export type Client = ReturnType<typeof httpClient>;

/** Calls a server as any integrator would. `get`, `post` and the rest never throw on a status; `ok` does. */
export function httpClient(url: string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const raw = body === undefined || typeof body === 'string' || body instanceof URLSearchParams;
    const response = await fetch(new URL(path, url), {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!raw && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: raw ? (body ?? null) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && /json/.test(response.headers.get('content-type') ?? '');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(`${bytes}`) : `${bytes}`,
    };
  }

  return {
    send,
    get: (path: string, headers?: Record<string, string>) => send('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: Record<string, string>) =>
      send('POST', path, body, headers),
    put: (path: string, body?: unknown, headers?: Record<string, string>) => send('PUT', path, body, headers),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string, body?: unknown) => send('DELETE', path, body),
    /** The body of a call that must succeed. */
    async ok(method: string, path: string, body?: unknown): Promise<Reply['body']> {
      const reply = await send(method, path, body);
      if (reply.status >= 300) throw new Error(`${method} ${path} gave ${reply.status}: ${reply.bytes}`);
      return reply.body;
    },
  };
}
