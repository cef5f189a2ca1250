/** Something the operator can put right. It is printed as one line, with no stack. */
export class StartupError extends Error {}

/** Ends the process with one clear line for a `StartupError`, and with the whole story for anything else. */
export function exitOnStartupError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
