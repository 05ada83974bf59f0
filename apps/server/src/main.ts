#!/usr/bin/env node
import { program } from 'commander';
import { readSettings, type Settings } from '#platform/settings';
import { version } from '../../../package.json';
import { perform } from './cli/control';
import { memberOperations } from './cli/member-operations';
import { serve, webBuildFrom } from './cli/serve';

const settings = (): Settings => readSettings(process.env);

program
  .name('community-network')
  .description('The Community Network server. Settings come from the environment: see docs/operations.md.')
  .version(version);

program
  .command('serve')
  .description('Migrate the database, then serve the API and the web app')
  .action(async () => void (await serve(settings(), webBuildFrom(import.meta.url))));

for (const operation of memberOperations) {
  const command = program.command(operation.usage).description(operation.about);
  command.action(async () => console.log(await perform(settings(), operation, ...command.args)));
}

await program.parseAsync().catch((error: Error) => program.error(error.message));
