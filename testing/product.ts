import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { projectRoot } from '@airline/config/project-root';

export interface Launched {
  pid: number;
  /** All that it has printed so far, the last megabyte of it. */
  output(): string;
  /** Its exit code, or null after a signal. */
  exited: Promise<number | null>;
  /** Resolves when it prints this, and rejects if it ends first. */
  prints(pattern: RegExp): Promise<void>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The product's settings in the caller's own environment must not leak into a test. */
const INHERITED = ['PATH', 'HOME', 'TMPDIR', 'TEMP', 'SystemRoot'];

/** Runs the `airline-assistant` command as a process of its own. */
export function launchCommand(args: string[], env: Record<string, string | undefined>): Launched {
  const child = spawn(process.execPath, [join(projectRoot, 'bin/airline-assistant.js'), ...args], {
    env: { ...Object.fromEntries(INHERITED.map((name) => [name, process.env[name]])), ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  const watchers = new Set<() => void>();
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      output += chunk;
      watchers.forEach((check) => check());
      if (output.length > 2e6) output = output.slice(-1e6);
    });
  }
  const exited = once(child, 'close').then(([code]) => code as number | null);
  return {
    pid: child.pid ?? 0,
    output: () => output,
    exited,
    prints: (pattern) =>
      new Promise((resolve, reject) => {
        const check = (): void => void (pattern.test(output) && watchers.delete(check) && resolve());
        watchers.add(check);
        check();
        void exited.then(() =>
          reject(new Error(`The command ended before it printed ${pattern}:\n${output}`)),
        );
      }),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** `airline-assistant start`, once it is ready. With `AIRLINE_URL` it is the server alone. It never builds the web app. */
export async function startProduct(env: Record<string, string | undefined>): Promise<Launched> {
  const product = launchCommand(['start', '--no-build'], env);
  await product.prints(/is ready/);
  return product;
}
