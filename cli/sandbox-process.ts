import { fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { getCompileCacheDir } from 'node:module';
import { dirname, join } from 'node:path';
import { projectRoot } from '@airline/config/project-root';
import type { Environment } from '@airline/config/read-settings';
import { StartupError } from '@airline/config/startup-error';
import { runsFromSource } from './installation.ts';

/** Made once for a data folder, so that the key still works after a restart. */
export function keptSandboxKey(dataDir: string): string {
  const file = join(dataDir, 'sandbox-key');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  if (!existsSync(file)) writeFileSync(file, randomBytes(18).toString('base64url'), { mode: 0o600 });
  return readFileSync(file, 'utf8').trim();
}

export interface SandboxProcess {
  /** Resolves once it listens. Rejects with its one line if it cannot start. */
  ready: Promise<void>;
  stop(): Promise<void>;
}

export function spawnSandbox(env: Environment): SandboxProcess {
  const entry = join(projectRoot, runsFromSource ? 'apps/sandbox/src/main.ts' : 'dist/node/sandbox.js');
  const cache = getCompileCacheDir();
  // In a group of its own it misses Ctrl-C, and so outlives the server's last calls. It stops when the channel closes.
  const child = fork(entry, {
    env: { ...env, ...(cache && { NODE_COMPILE_CACHE: dirname(cache) }) },
    execArgv: [],
    detached: process.platform !== 'win32',
    stdio: ['ignore', 'inherit', 'pipe', 'ipc'],
  });
  const exited = once(child, 'exit');
  let complaints = '';
  const collect = (chunk: Buffer): void => void (complaints += chunk);
  child.stderr?.on('data', collect);
  const ready = new Promise<void>((resolve, reject) => {
    child.once('message', () => {
      child.stderr?.off('data', collect).pipe(process.stderr);
      child.once(
        'exit',
        () =>
          child.killed ||
          console.error('The sandbox airline has stopped. Trips and passes are still served.'),
      );
      resolve();
    });
    child.once('close', () =>
      reject(new StartupError(complaints.trim() || 'The sandbox airline did not start.')),
    );
  });
  // Whoever awaits it sees the failure; if the server fails first, nobody does.
  ready.catch(() => undefined);
  return {
    ready,
    async stop() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}
