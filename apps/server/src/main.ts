#!/usr/bin/env node
import { program } from 'commander';
import { readSettings, type Settings } from '#platform/settings';
import { version } from '../../../package.json';
import { runBackup, runRestore, type RestoreFlags } from './cli/backups';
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

program
  .command('backup')
  .description(
    'Archive the data and photos into BACKUP_DIR, while serving, and prune archives older than 21 days',
  )
  .action(async () => console.log(await runBackup(settings())));

program
  .command('restore <archive>')
  .description('Load an archive into either engine. Stop every server first')
  .option('--overwrite', 'replace existing data without asking')
  .option('--ledger <file>', 'the ledger of deleted members, if it is not beside the archive')
  .option('--without-ledger', 'go ahead without asking if there is no ledger')
  .action(async (archive: string, flags: RestoreFlags) =>
    console.log(await runRestore(settings(), archive, flags)),
  );

for (const operation of memberOperations) {
  const command = program.command(operation.usage).description(operation.about);
  command.action(async () => console.log(await perform(settings(), operation, ...command.args)));
}

await program
  .parseAsync()
  .catch((error: NodeJS.ErrnoException) => program.error(error.message || String(error.code)));
