// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL. With no command, keeps one up until Ctrl+C.
import { spawnSync } from 'node:child_process';
import { startPostgres } from '../apps/server/testing/postgres';

const [command, ...args] = process.argv.slice(2);
const { url } = await startPostgres();
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

if (command) {
  const { status, error } = spawnSync(command, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: url },
  });
  if (error) console.error(error.message);
  process.exit(status ?? 1);
}
console.log(`${url}\nIts data is deleted when you press Ctrl+C.`);
setInterval(() => undefined, 60_000);
