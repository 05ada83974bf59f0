const { createHash } = require('node:crypto');
const { basename } = require('node:path');

const FOLDER = '_expo/static/js/web/';

/**
 * Expo gathers every module that two screens share into one chunk, and loads it before anything else. That is
 * most of the app. This takes it out of index.html, and lists the chunks in `WEB_CHUNKS`.
 */
function deferSharedChunk(artifacts) {
  const chunk = (prefix) =>
    artifacts.find(({ type, filename }) => type === 'js' && basename(filename).startsWith(prefix));
  const shared = chunk('__common');
  shared.metadata.isAsync = true;
  const screens = artifacts.filter(
    ({ type, originFilename }) => type === 'js' && originFilename.startsWith('app/'),
  );
  const chunks = { shared: `/${shared.filename}`, screens: screens.map(({ filename }) => `/${filename}`) };
  chunk('__expo-metro-runtime').source += `\nglobalThis.WEB_CHUNKS=${JSON.stringify(chunks)};`;
  return artifacts;
}

/**
 * A chunk's hashed name leaves out the addresses of the chunks that it loads, so a browser would keep a stale
 * copy that points at deleted files. A folder named after the whole build keeps each release's scripts apart.
 */
function moveToBuildFolder(artifacts) {
  const names = artifacts.map(({ filename }) => filename).sort();
  const build = createHash('sha1').update(names.join()).digest('hex').slice(0, 8);
  return JSON.parse(JSON.stringify(artifacts).replaceAll(FOLDER, `${FOLDER}${build}/`));
}

/** Wraps Expo's serializer. Only the exported web app changes: not phones, the map's page or development. */
exports.withWebChunks = (serialize) =>
  Object.assign(async (entry, preModules, graph, options) => {
    const bundle = await serialize(entry, preModules, graph, options);
    const { platform, customTransformOptions } = graph.transformOptions;
    if (platform !== 'web' || customTransformOptions?.dom || options.dev) return bundle;
    return { ...bundle, artifacts: moveToBuildFolder(deferSharedChunk(bundle.artifacts)) };
  }, serialize);
