import { batched } from '../../infra/batched.ts';
import type { Database } from '../../infra/database/database.ts';
import type { Account } from '../../infra/http/authentication.ts';
import { accessTokenReader, type Claims } from './access-tokens.ts';

const ACCOUNTS_OF_SESSIONS = `
  select u.id, s.id as "sessionId", u.email, u.email_verified_at is not null as "emailVerified", u.language
  from sessions s join users u on u.id = s.user_id
  where s.id = any($1::uuid[])`;

/** Every request looks its session up, so one that has ended stops working at once on every server. */
export function authenticator(database: Database): (accessToken: string) => Promise<Account | null> {
  const readToken = accessTokenReader(database);
  const accountOf = batched<Claims, Account | null>(async (claims) => {
    const { rows } = await database.query<Account>({
      name: 'accounts-of-sessions',
      text: ACCOUNTS_OF_SESSIONS,
      values: [claims.map(({ sid }) => sid)],
    });
    const bySession = new Map(rows.map((account) => [account.sessionId, account]));
    return claims.map(({ sid }) => bySession.get(sid) ?? null);
  });
  return async (accessToken) => {
    const claims = await readToken(accessToken);
    return claims && accountOf(claims);
  };
}
