// Runs the server and Expo side by side, each reloading on a change.
import { networkInterfaces } from 'node:os';
import { program } from 'commander';
import { start } from './lib/commands';

const EXPO_PORT = 8081;

const { lan } = program
  .name('npm run dev --')
  .option('--lan', 'let a phone on this network connect')
  .parse()
  .opts<{ lan?: boolean }>();

function networkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return found?.address ?? program.error('This computer is on no network.');
}

const host = lan ? networkAddress() : 'localhost';
const serverUrl = `http://${host}:${process.env.PORT || 3000}`;
const redirects = [
  `http://${host}:${EXPO_PORT}/auth`,
  `exp://${host}:${EXPO_PORT}/--/auth`,
  process.env.AUTH_REDIRECTS,
];

const children = [
  start(
    {
      run: ['tsx', 'watch', '--clear-screen=false', 'apps/server/src/main.ts', 'serve'],
      env: { HOST: host, PUBLIC_URL: serverUrl, AUTH_REDIRECTS: redirects.filter(Boolean).join() },
    },
    ['ignore', 'inherit', 'inherit'],
  ),
  start(
    {
      run: ['expo', 'start', `--port=${EXPO_PORT}`, lan ? '--lan' : '--localhost'],
      in: 'apps/mobile',
      env: { EXPO_PUBLIC_API_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
    'inherit',
  ),
];
console.log(`The web app is at http://${host}:${EXPO_PORT}`);

const stopAll = (): void => children.forEach((child) => child.kill());
for (const child of children) child.on('exit', stopAll);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);
