/** `npm test`: every check, as many at a time as there are cores. `npm test -- lint types` runs only those. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { projectRoot } from '@airline/config/project-root';
import { ensureChromium } from './browser.ts';

/** The slowest come first, so that the quick ones fill the gaps. Each keeps about one core busy. */
const CHECKS: Record<string, string> = {
  browser: 'node scripts/build-web.ts && playwright test',
  server: 'vitest run',
  phones:
    'cd apps/mobile && expo export --platform ios --platform android --no-bytecode --output-dir ../../dist/phones',
  lint: 'eslint --max-warnings 0 .',
  types: 'tsc && tsc -p apps/mobile',
  imports: 'depcruise --output-type err-long apps packages',
  generated: 'node scripts/generate.ts --check',
  format: 'prettier --check --log-level warn .',
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !(name in CHECKS));
if (unknown) {
  console.error(`There is no check called ${unknown}. There are: ${Object.keys(CHECKS).join(', ')}.`);
  process.exit(2);
}
const checks = Object.entries(CHECKS).filter(([name]) => asked.length === 0 || asked.includes(name));

const env = {
  ...process.env,
  PATH: [dirname(process.execPath), join(projectRoot, 'node_modules/.bin'), process.env.PATH].join(delimiter),
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...(checks.some(([name]) => name === 'browser') && { CHROMIUM_PATH: ensureChromium() }),
};

const SUMMARY_LINES = 6;
const failed: string[] = [];

async function run(name: string, command: string): Promise<void> {
  const started = performance.now();
  console.log(`… ${name}`);
  const child = spawn(command, { cwd: projectRoot, env, shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const [code] = (await once(child, 'close')) as [number | null];
  if (code !== 0) failed.push(name);
  const lines = output.split('\n').filter((line) => line.trim());
  const heading = `${code === 0 ? '✓' : '✗'} ${name} (${Math.round((performance.now() - started) / 1000)} s)`;
  console.log(
    [heading, ...(code === 0 ? lines.slice(-SUMMARY_LINES) : lines).map((line) => `    ${line}`)].join('\n'),
  );
}

const queue = checks.values();
await Promise.all(
  Array.from({ length: Math.min(availableParallelism(), 3) }, async () => {
    for (const [name, command] of queue) await run(name, command);
  }),
);

if (failed.length > 0) console.log(`Failed: ${failed.join(', ')}`);
console.log(`Checks: ${checks.length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
