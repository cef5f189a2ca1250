import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { projectRoot } from '@airline/config/project-root';

export const mobileRoot = join(projectRoot, 'apps/mobile');

type Environment = Record<string, string>;

export function spawnExpo(args: string[], env: Environment, stdio: 'pipe' | 'inherit'): ChildProcess {
  const cli = createRequire(join(mobileRoot, 'package.json')).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, ...args], {
    cwd: mobileRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio,
  });
}

/** Runs Expo's command line to its end and gives what it printed. A failure carries all its output. */
export async function runExpo(args: string[], env: Environment = {}): Promise<string> {
  const expo = spawnExpo(args, env, 'pipe');
  let [printed, complaints] = ['', ''];
  expo.stdout?.setEncoding('utf8').on('data', (text: string) => (printed += text));
  expo.stderr?.setEncoding('utf8').on('data', (text: string) => (complaints += text));
  const [code] = await once(expo, 'close');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${printed}${complaints}`);
  return printed;
}
