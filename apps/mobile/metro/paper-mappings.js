const paper = require('react-native-paper/lib/mappings.json');

const theme = (scheme) => ({ path: `lib/module/styles/themes/v3/${scheme}Theme`, name: `MD3${scheme}Theme` });

// Paper's Babel plugin does not know its themes, and one unknown name brings in the whole library.
module.exports = {
  ...paper,
  mappings: { ...paper.mappings, MD3DarkTheme: theme('Dark'), MD3LightTheme: theme('Light') },
};
