import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port.ts';

/** Debian keeps the server's programs off the PATH. */
function programsFolder(): string {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian)
    ? readdirSync(debian).map((version) => join(debian, version, 'bin'))
    : [];
  const folder = [...(process.env.PATH ?? '').split(delimiter), ...versions.reverse()].find((each) =>
    existsSync(join(each, 'pg_ctl')),
  );
  if (!folder) throw new Error('PostgreSQL 15 or later is needed: install it, and put pg_ctl on the PATH.');
  return folder;
}

/** PostgreSQL refuses to run as root. */
async function run(program: string, ...args: string[]): Promise<void> {
  const command = [join(programsFolder(), program), ...args];
  const [file = '', ...rest] =
    process.getuid?.() === 0 ? ['runuser', '-u', 'nobody', '--', ...command] : command;
  await promisify(execFile)(file, rest, { cwd: tmpdir() });
}

export interface Postgres {
  url: string;
  /** Stops it as a crash would, and starts it again. */
  crashAndRestart(): Promise<void>;
  stop(): Promise<void>;
}

/** A PostgreSQL server of its own in a temporary folder, with default settings apart from those given. */
export async function startPostgres(settings: Record<string, string> = {}): Promise<Postgres> {
  const folder = await mkdtemp(join(tmpdir(), 'airline-postgres-'));
  await chmod(folder, 0o777);
  const data = join(folder, 'data');
  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = (): Promise<void> =>
    run('pg_ctl', 'start', '-w', '-D', data, '-l', join(folder, 'log'), '-o', options);
  const halt = (): Promise<void> => run('pg_ctl', 'stop', '-w', '-D', data, '-m', 'immediate');
  await run('initdb', '-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crashAndRestart: () => halt().then(start),
    stop: () => halt().then(() => rm(folder, { recursive: true })),
  };
}
