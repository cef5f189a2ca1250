import { z } from 'zod';
import { StartupError } from './startup-error.ts';

export type Environment = Record<string, string | undefined>;

export const port = z.coerce
  .number('must be a port number')
  .int('must be a port number')
  .min(0)
  .max(65535, 'must be 65535 or less');
export const httpUrl = z
  .url({ protocol: /^https?$/, error: 'must be an address that starts with http:// or https://' })
  .transform((url) => url.replace(/\/+$/, ''));

/** Reads settings from the environment. An empty one counts as unset; values are never echoed, as some are secret. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new StartupError(`Bad setting ${issue?.path.join('.')}: ${issue?.message}.`);
}
