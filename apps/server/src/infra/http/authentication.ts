import type { Language } from '@airline/domain/language';
import type { FastifyInstance } from 'fastify';
import { Problem } from './problem.ts';

export interface Account {
  id: string;
  sessionId: string;
  email: string;
  emailVerified: boolean;
  language: Language;
}

type Authenticate = (accessToken: string) => Promise<Account | null>;

declare module 'fastify' {
  interface FastifyInstance {
    authenticateWith(authenticate: Authenticate): void;
    /** For a token that does not come in a header. */
    authenticate: Authenticate;
  }
  interface FastifyContextConfig {
    /** Opens a route to callers with no token. */
    guests?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route that is not open to guests. */
    account: Account;
    /** For a route that is open to guests and does more for an account. */
    optionalAccount(): Promise<Account | null>;
  }
}

/** Every route under `/v1` needs a token unless it says otherwise, so that forgetting is safe. */
export function requireAccounts(app: FastifyInstance): void {
  let authenticate: Authenticate = () => Promise.resolve(null);
  app.decorate('authenticateWith', (given: Authenticate) => void (authenticate = given));
  app.decorate('authenticate', (accessToken: string) => authenticate(accessToken));
  app.decorateRequest('account');
  app.decorateRequest('optionalAccount', function () {
    const header = this.headers.authorization ?? '';
    return /^bearer /i.test(header) ? authenticate(header.slice(7)) : Promise.resolve(null);
  });

  app.addHook('onRoute', (route) => {
    if (route.config?.guests || !route.url.startsWith('/v1/')) return;
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
    route.onRequest = [
      async (request) => {
        const account = await request.optionalAccount();
        if (!account) throw new Problem(401, 'unauthorized', 'This needs a valid access token.');
        request.account = account;
      },
      ...[route.onRequest ?? []].flat(),
    ];
  });
}
