// Asks the domain rules the same questions on Node and on Hermes, the phones' engine, and compares the answers.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { transformAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';
import { inRoot } from '../lib/root';
import { answers } from './answers';
import { HERMES, NO_HERMES } from './program';

const SHOWN_DIFFERENCES = 10;

/** The phones' Hermes (0.14) has this, and the packaged one (0.12) does not. */
const NEWER_BUILT_INS = `Object.defineProperty(Array.prototype, 'at', {
  value: function (index) { return this[index < 0 ? this.length + index : index]; },
});`;

/** Metro leaves zod's own messages out too. */
const withoutZodLocales: Plugin = {
  name: 'without-zod-locales',
  setup: (builder) => builder.onLoad({ filter: /zod.*locales[\\/]index\.js$/ }, () => ({ contents: '' })),
};

/** The questions as one script, through the app's own Babel preset as for an Android release. */
async function writeScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [inRoot('scripts/hermes/on-hermes.ts')],
    bundle: true,
    write: false,
    plugins: [withoutZodLocales],
  });
  const caller = { name: 'metro', bundler: 'metro', platform: 'android', engine: 'hermes', isDev: false };
  const compiled = await transformAsync(outputFiles[0]?.text ?? '', {
    cwd: inRoot('apps/mobile'),
    filename: 'rules.js',
    configFile: false,
    presets: [['babel-preset-expo', { enableBabelRuntime: false }]],
    caller,
    compact: true,
  });
  mkdirSync(inRoot('.cache'), { recursive: true });
  const script = inRoot('.cache/hermes-rules.js');
  writeFileSync(script, `${NEWER_BUILT_INS}\n${compiled?.code}`);
  return script;
}

function compare(onNode: string[], onHermes: string[]): void {
  const differences = onNode.flatMap((line, at) =>
    line === onHermes[at] ? [] : `Node:   ${line}\nHermes: ${onHermes[at]}\n`,
  );
  console.log(differences.slice(0, SHOWN_DIFFERENCES).join('\n'));
  console.log(`${onNode.length - differences.length} passed, ${differences.length} failed`);
  process.exitCode = differences.length > 0 ? 1 : 0;
}

if (!HERMES) throw new Error(NO_HERMES);
const printed = execFileSync(HERMES, ['-w', await writeScript()], { encoding: 'utf8', maxBuffer: Infinity });
compare(answers(), printed.split(/\r?\n/));
