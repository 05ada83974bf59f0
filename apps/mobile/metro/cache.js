const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

/** Babel writes these into its output, and Metro's own cache key knows none of them. */
exports.cacheVersion = () => {
  const hash = createHash('sha1');
  for (const file of ['../babel.config.js', './paper-mappings.js']) {
    hash.update(readFileSync(require.resolve(file)));
  }
  const publicSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(publicSettings.sort())).digest('hex');
};

/** A DOM component's output holds its absolute path, and that of expo-constants holds the app's config. */
const LOCAL = /"expoDomComponentReference":|"sdkVersion\\+":/;

/** Keeps those few modules out of the cache, so that it serves any checkout and outlives a change of config. */
exports.portable = (store) => ({
  get: (key) => store.get(key),
  set: (key, module) => (LOCAL.test(JSON.stringify(module)) ? undefined : store.set(key, module)),
  clear: () => store.clear(),
});
