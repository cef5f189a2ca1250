import type { Capabilities } from '@airline/airline-contract/basics';
import type { AirlineApi } from '@airline/airline-contract/operations';
import { StartupError } from '@airline/config/startup-error';
import { SECOND } from '@airline/domain/time';
import { eq } from 'drizzle-orm';
import type { Database } from '../../infra/database/database.ts';
import type { Hooks } from '../../infra/hooks.ts';
import type { Log } from '../../infra/log.ts';
import { airlineCapabilities } from './tables.ts';

interface Parts {
  airline: AirlineApi;
  airlineUrl: string;
  currency: string;
  db: Database['db'];
  hooks: Hooks;
  log: Log;
}

const REFRESH_INTERVAL = 30 * SECOND;

/** Keeps track of what the airline offers. One that has never answered counts as live, which is the stricter reading. */
export function trackCapabilities({
  airline,
  airlineUrl,
  currency,
  db,
  hooks,
  log,
}: Parts): () => Capabilities {
  let current: Capabilities = { live: true, currency, offers: [], airports: [] };
  let timer: NodeJS.Timeout | undefined;

  async function refresh(): Promise<void> {
    try {
      const capabilities = await airline.getCapabilities({});
      if (JSON.stringify(capabilities) === JSON.stringify(current)) return;
      await db
        .insert(airlineCapabilities)
        .values({ airlineUrl, capabilities })
        .onConflictDoUpdate({ target: airlineCapabilities.airlineUrl, set: { capabilities } });
      current = capabilities;
    } catch (err) {
      log.warn({ err }, 'The airline did not say what it offers. Check AIRLINE_URL and AIRLINE_KEY.');
    }
  }

  hooks.starting.on(async () => {
    const [stored] = await db
      .select()
      .from(airlineCapabilities)
      .where(eq(airlineCapabilities.airlineUrl, airlineUrl));
    current = stored?.capabilities ?? current;
    await refresh();
    if (current.currency !== currency) {
      throw new StartupError(
        `The configuration's currency is ${currency}, but the airline sells in ${current.currency}.`,
      );
    }
    timer = setInterval(() => void refresh(), REFRESH_INTERVAL).unref();
  });
  hooks.stopped.on(() => clearInterval(timer));
  return () => current;
}
