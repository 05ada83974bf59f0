import { inRoot } from '../lib/root';

const PROGRAMS: Partial<Record<string, string>> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const machine = `${process.platform}-${process.arch}`;
const program = PROGRAMS[machine];

/** The packaged Hermes VM, if there is one for this machine. */
export const HERMES = program && inRoot('node_modules/hermes-engine-cli', program);
export const NO_HERMES = `hermes-engine-cli has no binary for ${machine}, so the rules are not run on Hermes.`;
