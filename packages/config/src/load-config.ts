import { readFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import type { z } from 'zod';
import { projectRoot } from './project-root.ts';
import { configSchema } from './schema.ts';
import { StartupError } from './startup-error.ts';

type ConfigFile = z.output<typeof configSchema>;

export interface AirlineConfig extends ConfigFile {
  brand: ConfigFile['brand'] & { logoSvg: string };
}

function readText(path: string): string {
  return new TextDecoder().decode(readFileSync(path));
}

function orExplain<Result>(what: string, attempt: () => Result): Result {
  try {
    return attempt();
  } catch (error) {
    throw new StartupError(`${what}: ${(error as Error).message.replace(/\s+/g, ' ')}`);
  }
}

/** Reads the airline's configuration file, the default brand's when no path is given. A mistake is reported by its key. */
export function loadConfig(path: string = join(projectRoot, 'airline.config.json')): AirlineConfig {
  const result = configSchema.safeParse(orExplain(`Cannot read ${path}`, () => JSON.parse(readText(path))));
  if (!result.success) {
    const mistakes = result.error.issues.flatMap((issue) =>
      issue.code === 'unrecognized_keys'
        ? issue.keys.map((key) => `${[...issue.path, key].join('.')}: is not a known key`)
        : `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new StartupError(`Mistake in ${path} at ${mistakes.join('; ')}.`);
  }
  const { brand } = result.data;
  const logoSvg = orExplain(`Mistake in ${path} at brand.logo`, () =>
    readText(resolve(dirname(path), brand.logo)),
  );
  return { ...result.data, brand: { ...brand, logoSvg } };
}
