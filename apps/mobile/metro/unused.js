/**
 * Metro bundles all that a library's index exports. These are the parts that nothing here calls, as
 * [importer, import, platforms]. Each resolves to an empty module, so delete its line before using one.
 */
const UNUSED = [
  [/expo-router/, /^expo-symbols$/],
  [/react-native-paper/, /MaterialCommunityIcons$/],
  [/react-native-qrcode-svg/, /^react-native-svg\/css$/],

  [/node_modules\/zod\//, /\/locales\/index\.c?js$/],
  [
    /zod\/v4\/(core\/index|classic\/external)\./,
    /\/(compile|(de)?serialize|from-json-schema|json-schema-gen)/,
  ],
  [/libphonenumber-js\/(core\/)?index\.js$/, /AsYouType|Matcher|find|search|formatIncomplete/],

  // Only the bottom sheet and its gestures use Reanimated, and they have no layout animations.
  [/reanimated\/.*layoutReanimation\/index\./, /^\.\/default(Animations|Transitions)/],
  [/reanimated\/(src|lib\/module)\/index\./, /screenTransition|PerformanceMonitor|jestUtils/],
  [/reanimated\/.*\/AnimatedComponent\./, /layoutReanimation\/web/, ['android', 'ios']],
  [/gesture-handler\/(src|lib\/module)\/index\./, /components\/(DrawerLayout|Swipeable|Pressable)/],

  // Sentry only sends errors: there is no `wrap`, tracing, replay or feedback, and one integration.
  [
    /@sentry\/react-native\/dist\/js\/(index|sdk)\.js$/,
    /^\.\/(feedback|tracing|replay|touchevents|integrations\/default)/,
  ],
  [/@sentry\/react-native\/.*integrations\/exports\.js$/, /^\.(?!\/reactnativeerrorhandlers$)/],
  [/@sentry\/react\/.*\/index\.js$/, /^\./],
  [
    /@sentry\/browser\/.*\/(esm|prod|dev)\/index\.js$/,
    /^@sentry-internal|^\.\/(?!eventbuilder|stack-parsers|transports\/fetch)/,
  ],
  [/@sentry-internal\/browser-utils\/.*esm\/index\.js$/, /^\.\/(?!getNativeImplementation)/],
  [
    /@sentry\/core\/.*esm\/index\.js$/,
    /^\.\/(integrations\/|server-runtime|trpc|tracing\/(openai|vercel|anthropic|google|lang))/,
  ],
];

exports.isUnused = (importer, name, platform) =>
  UNUSED.some(
    ([from, unused, platforms]) =>
      unused.test(name) &&
      from.test(importer.replaceAll('\\', '/')) &&
      (platforms?.includes(platform) ?? true),
  );
