import { hash } from 'node:crypto';
import { join } from 'node:path';
import type { Environment } from '@airline/config/read-settings';
import { localUrl, serverSettings, type Settings } from '../apps/server/src/infra/settings.ts';
import type { Server } from '../apps/server/src/main.ts';
import { runsFromSource } from './installation.ts';
import { preflight } from './preflight.ts';
import { keptSandboxKey, spawnSandbox } from './sandbox-process.ts';

interface Running {
  /** What to tell the operator, as label and text. */
  lines: [string, string][];
  stop(): Promise<void>;
}

async function startServerAlone(env: Environment): Promise<Running> {
  console.log('Starting the server…');
  const { startServer } = await import('../apps/server/src/main.ts');
  const server = await startServer({ env });
  return { lines: [], stop: server.stop };
}

async function startWithSandbox(given: Environment, settings: Settings): Promise<Running> {
  const key = settings.SANDBOX_KEY ?? keptSandboxKey(settings.DATA_DIR);
  const url = localUrl(settings.HOST, settings.SANDBOX_PORT);
  // On a terminal, a line for each request would soon scroll the demo account away.
  const logFile =
    settings.LOG_FILE ?? (process.stdout.isTTY ? join(settings.DATA_DIR, 'server.log') : undefined);
  const env = {
    ...given,
    DATA_DIR: settings.DATA_DIR,
    LOG_FILE: logFile,
    SANDBOX_KEY: key,
    AIRLINE_URL: url,
    AIRLINE_KEY: key,
    AIRLINE_EVENTS_URL: `${localUrl(settings.HOST, settings.PORT)}/v1/airline-events`,
    AIRLINE_EVENTS_SECRET: settings.AIRLINE_EVENTS_SECRET ?? hash('sha256', `events ${key}`),
  };
  console.log('Starting the sandbox airline and the server…');
  const sandbox = spawnSandbox(env);
  const lines: Running['lines'] = [
    ['Sandbox airline', url],
    ['Sandbox key', key],
  ];
  let server: Server;
  try {
    const [{ startServer }, { seedDemo }] = await Promise.all([
      import('../apps/server/src/main.ts'),
      import('./demo.ts'),
    ]);
    server = await startServer({
      env,
      airlineReady: sandbox.ready,
      async beforeListening(ctx) {
        const { email, password } = await seedDemo(ctx, { url, key });
        lines.push(['Demo email', email], ['Demo password', password]);
      },
    });
  } catch (error) {
    await sandbox.stop();
    throw error;
  }
  if (logFile) lines.push(['Log', logFile]);
  return { lines, stop: () => server.stop().finally(sandbox.stop) };
}

export async function start(env: Environment, { build }: { build: boolean }): Promise<never> {
  const settings = serverSettings(env);
  const config = await preflight(settings);
  if (build && runsFromSource) {
    const { buildWebIfStale } = await import('../scripts/build-web.ts');
    await buildWebIfStale(console.log);
  }
  const running = await (settings.AIRLINE_URL ? startServerAlone(env) : startWithSandbox(env, settings));
  // The listeners stay, because Ctrl-C can arrive twice: from the terminal, and passed on by npm.
  const signalled = new Promise((resolve) =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve)),
  );
  const table = [['App', settings.PUBLIC_URL], ['API docs', `${settings.PUBLIC_URL}/docs`], ...running.lines];
  const rows = table.map(([label, text]) => `  ${`${label}:`.padEnd(18)}${text}`);
  console.log(`\n${config.brand.name} is ready. Ctrl-C stops it.\n\n${rows.join('\n')}\n`);

  await signalled;
  console.log('Stopping…');
  await running.stop();
  process.exit(0);
}
