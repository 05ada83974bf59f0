import { Argument, program } from 'commander';
import { ensureBuilt, TARGETS, type TargetName } from './lib/targets';

program
  .name('npm run build --')
  .description('Builds what is stale.')
  .addArgument(new Argument('[targets...]').choices(Object.keys(TARGETS)).default(['server', 'compressed']))
  .action((targets: TargetName[]) =>
    Promise.all(targets.map(ensureBuilt)).then(
      () => undefined,
      (error: Error) => program.error(error.message),
    ),
  );

await program.parseAsync();
