import { exitOnStartupError } from '@airline/config/startup-error';
import { version } from '@airline/config/version';
import { Command } from 'commander';

// Each command loads its own code, so that --help answers at once.
const program = new Command('airline-assistant')
  .description('Airline Travel Assistant. Settings come from the environment: see README.md.')
  .version(version);

program
  .command('start')
  .description('serve the app and its API, with the sandbox airline unless AIRLINE_URL is set')
  .option('--no-build', 'in a checkout, serve the web app as it was last built')
  .action(async (options: { build: boolean }) => (await import('./start.ts')).start(process.env, options));

program
  .command('init')
  .description('write a configuration file and a logo to edit')
  .argument('[folder]', 'where to put them', '.')
  .action(async (folder: string) => (await import('./init.ts')).init(folder));

program
  .command('rotate-keys')
  .description('sign access tokens with a new key from now on; nobody is signed out')
  .action(async () => (await import('./rotate-keys.ts')).rotateKeys(process.env));

await program.parseAsync().catch(exitOnStartupError);
