import { StartupError } from './startup-error.ts';

/** Turns a failure to listen into one line that names the setting to change. */
export function explainListenError(error: unknown, setting: string, host: string, port: number): unknown {
  switch ((error as NodeJS.ErrnoException).code) {
    case 'EADDRINUSE':
      return new StartupError(
        `Port ${port} is in use. Stop what is using it, or set ${setting} to another port.`,
      );
    case 'EACCES':
      return new StartupError(`This user may not listen on port ${port}. Set ${setting} to another port.`);
    case 'EADDRNOTAVAIL':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
      return new StartupError(`Bad setting HOST: ${host} is not an address of this machine.`);
    default:
      return error;
  }
}
