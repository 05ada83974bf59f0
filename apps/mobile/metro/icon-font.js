const { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const subsetFont = require('subset-font');

const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const glyphs = require(`${IONICONS}/glyphmaps/Ionicons.json`);
const APP = dirname(require.resolve('../package.json'));
const OUTPUT = join(APP, 'src/generated/Ionicons.ttf');

/** Every quoted word in the app's source, each with its `-outline` twin. */
function quotedWords() {
  return ['app', 'src']
    .flatMap((folder) =>
      readdirSync(join(APP, folder), { recursive: true }).map((file) => join(APP, folder, file)),
    )
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"`])[a-z][a-z\d-]*(?=['"`])/g) ?? [])
    .flatMap((word) => [word, `${word}-outline`]);
}

/** Writes the Ionicons font with only the icons that the source names, and returns its path. */
exports.writeIconFont = async () => {
  const codes = [...new Set(quotedWords())]
    .filter((word) => Object.hasOwn(glyphs, word))
    .map((name) => glyphs[name]);
  const whole = readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`));
  const font = await subsetFont(whole, String.fromCodePoint(...codes), { targetFormat: 'sfnt' });
  // Exports for the web and for phones may run at once, so the file appears whole or not at all.
  const draft = `${OUTPUT}.${process.pid}`;
  mkdirSync(dirname(OUTPUT), { recursive: true });
  writeFileSync(draft, font);
  renameSync(draft, OUTPUT);
  return OUTPUT;
};
