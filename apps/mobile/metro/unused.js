const onPhones = ({ platform }) => platform !== 'web';
const inProduction = ({ dev }) => !dev;

/**
 * Metro bundles all that a library's index exports. These are the parts that nothing here calls, as
 * [importer, import, when]. Each resolves to an empty module, so delete its line before using one, and
 * check its line when you upgrade a library. Metro resolves an import once for a whole folder, so no other
 * file beside the importer may need it.
 */
const UNUSED = [
  [/expo-router/, /^expo-symbols$/],
  [/react-native-paper/, /MaterialCommunityIcons$/],
  [/react-native-qrcode-svg/, /^react-native-svg\/css$/],
  [/react-native-svg\/.*\/(ReactNativeSVG|elements)\.[jt]s$/, /^\.\/(xml$|elements\/filters)/],

  [/node_modules\/zod\//, /\/locales\/index\.c?js$/],
  [
    /zod\/v4\/(core\/index|classic\/external)\./,
    /\/(compile|(de)?serialize|from-json-schema|json-schema-gen)/,
  ],
  [/libphonenumber-js\/(core\/)?index\.js$/, /AsYouType|Matcher|find|search|formatIncomplete/],

  // Only the bottom sheet and its gestures use Reanimated, and they have no layout animations.
  [/reanimated\/.*layoutReanimation\/index\./, /^\.\/default(Animations|Transitions)/],
  [
    /reanimated\/(src|lib\/module)\/index\./,
    /screenTransition|PerformanceMonitor|jestUtils|interpolateColor/,
  ],
  [/reanimated\/.*\/(animation|hook)\/index\./, /^\.\/(decay|clamp|useFrameCallback|useAnimatedSensor)/],
  [/reanimated\/.*\/AnimatedComponent\./, /layoutReanimation\/web/, onPhones],
  [/react-native-reanimated/, /validate-worklets-version$/, inProduction],
  [
    /gesture-handler\/(src|lib\/module)\/index\./,
    /components\/(DrawerLayout|Swipeable|Pressable|touchables)/,
  ],
  [/bottom-sheet\/(src|lib\/module)\/index\./, /components\/bottomSheet(Modal|Backdrop)/],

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
    /^\.\/(integrations\/|server-runtime|trpc|tracing\/(openai|vercel|anthropic|google|lang|idleSpan)|transports\/(offline|multi)|logs\/console|metrics\/public)/,
  ],
];

exports.isUnused = (name, { originModulePath, dev }, platform) =>
  UNUSED.some(
    ([importer, unused, when = () => true]) =>
      unused.test(name) && importer.test(originModulePath.replaceAll('\\', '/')) && when({ platform, dev }),
  );
