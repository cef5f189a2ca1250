import { createAirports } from '@airline/config/airports';
import { explainListenError } from '@airline/config/listen';
import type { AirlineConfig } from '@airline/config/load-config';
import { createOutbox, type EventTarget } from './events/outbox.ts';
import { announceMoves } from './flights/announce.ts';
import { createRoutes, type Run } from './routes.ts';
import type { Clock } from './sandbox.ts';
import { openDatabase } from './storage/database.ts';
import { builtInPatterns } from './timetable/network.ts';
import { replaceBuiltInPatterns } from './timetable/patterns-table.ts';

interface Options {
  dataDir: string;
  host: string;
  port: number;
  key: string;
  config: AirlineConfig;
  clock: Clock;
  events: EventTarget | null;
}

const TICK_MS = 250;

export async function startSandbox({
  dataDir,
  host,
  port,
  key,
  config,
  clock,
  events,
}: Options): Promise<{ url: string; stop(): Promise<void> }> {
  const db = openDatabase(dataDir);
  const airports = createAirports(config.airports);
  const outbox = createOutbox(db, () => clock.now(), events);
  const run: Run = (work) => db.atomically(() => work({ config, airports, db, outbox, now: clock.now() }));
  run(() => replaceBuiltInPatterns(db, builtInPatterns(config, airports)));
  const app = createRoutes(key, run);
  const url = await app.listen({ host, port }).catch((error: unknown) => {
    throw explainListenError(error, 'SANDBOX_PORT', host, port);
  });
  const ticker = setInterval(() => {
    run(announceMoves);
    outbox.deliver();
  }, TICK_MS);
  return {
    url,
    async stop() {
      clearInterval(ticker);
      await Promise.all([app.close(), outbox.close()]);
      db.close();
    },
  };
}
