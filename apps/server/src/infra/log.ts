import { StartupError } from '@airline/config/startup-error';
import { DrizzleQueryError } from 'drizzle-orm';
import { destination, pino, stdTimeFunctions, type Logger } from 'pino';
import type { Settings } from './settings.ts';

export type Log = Logger;

interface ErrorSummary {
  type: string;
  message: string;
  stack?: string;
}

/** An error that is safe to keep. Drizzle's messages hold a query's parameters, and PostgreSQL's can quote a value. */
export function describeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error))
    return { type: typeof error, message: 'Something that is not an error was thrown.' };
  const stack =
    error.stack
      ?.split('\n')
      .filter((line) => /^ {4}at /.test(line))
      .join('\n') ?? '';
  if (error instanceof DrizzleQueryError) {
    return { type: 'QueryError', message: `${describeError(error.cause).message} in: ${error.query}`, stack };
  }
  const { severity, code } = error as { severity?: string; code?: string };
  if (!severity) return { type: error.constructor.name, message: error.message, stack };
  const message = code?.startsWith('22') ? 'bad value' : error.message;
  return { type: 'DatabaseError', message: `SQLSTATE ${code}: ${message}`, stack };
}

/** JSON lines. Log ids and codes, never names, addresses or tokens. An error goes under `err`. */
export function createLog({ LOG_LEVEL, LOG_FILE }: Settings): Log {
  const options = {
    level: LOG_LEVEL,
    base: null,
    timestamp: stdTimeFunctions.isoTime,
    formatters: { level: (level: string) => ({ level }) },
    serializers: { err: describeError },
  };
  try {
    return pino(
      options,
      LOG_FILE ? destination({ dest: LOG_FILE, mkdir: true, sync: true }) : destination({ sync: false }),
    );
  } catch (error) {
    throw new StartupError(`Bad setting LOG_FILE: ${(error as Error).message}.`);
  }
}
