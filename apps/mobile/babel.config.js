module.exports = (api) => {
  api.cache(true);
  return {
    // zustand's middleware reads import.meta, which a classic script cannot parse.
    presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
    // Turns imports from Paper's index into imports of the parts that are used.
    env: {
      production: {
        plugins: [['react-native-paper/babel', { mappings: require.resolve('./metro/paper-mappings') }]],
      },
    },
  };
};
