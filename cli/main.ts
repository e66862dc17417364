#!/usr/bin/env node
import { program } from 'commander';
import { description, name, version } from '../package.json';
import { OperatorError } from '../server/services/errors';

// Each command loads its own code, so `serve` never loads a stand-in.
program.name(name).description(description).version(version).showHelpAfterError();

program
  .command('demo')
  .description('run the app, the server and stand-ins for every outside service, on this computer only')
  .addHelpText(
    'after',
    `
Environment:
  PORT          the app and the API (8100); the stand-ins take the next port
  DATA_DIR      where the data is kept (.data)
  DATABASE_URL  a PostgreSQL database to use instead of the embedded one`,
  )
  .action(async () => (await import('./commands/demo')).demo());

program
  .command('serve')
  .description('run the production server')
  .addHelpText('after', '\nIt is set up by the environment, and names each missing setting. See docs/production.md.')
  .action(async () => (await import('./commands/serve')).serve());

program
  .command('doctor')
  .description('try the settings of serve, the database and each outside service, and change nothing')
  .action(async () => (await import('./commands/doctor')).doctor());

program
  .command('import-rates')
  .description("count asylum decisions in EOIR's case data, and publish the grant rates")
  .option('--file <zip>', 'read a local archive instead of downloading one')
  .option('--print', 'store nothing, and write the counts to standard output as CSV')
  .option('--force', 'publish even a release that is known, older or much smaller')
  .addHelpText('after', '\nIt stores in DATABASE_URL, or else in DATA_DIR (.data). See docs/grant-rates.md.')
  .action(async (options: object) => (await import('./commands/import-rates')).importRatesCommand(options));

program
  .command('delete-again')
  .description("after a restore, delete the accounts that the servers' logs say were deleted")
  .addHelpText('after', '\nIt reads the logs from standard input, and takes the settings of serve.')
  .action(async () => (await import('./commands/delete-again')).deleteAgain());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
