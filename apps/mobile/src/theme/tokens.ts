export const space = {
  xs: 4,
  sm: 8,
  /** Between cards. */
  cards: 10,
  md: 12,
  /** Inside a card. */
  card: 14,
  /** Between fields. */
  fields: 16,
  gutter: 20,
  section: 24,
} as const;

export const radius = {
  tag: 8,
  tile: 12,
  input: 14,
  button: 16,
  card: 18,
  hero: 22,
  sheet: 24,
  round: 999,
} as const;

export const size = { touch: 44, input: 52, column: 560 } as const;

export const typeScale = {
  figure: { fontSize: 52, lineHeight: 60, fontWeight: '900', letterSpacing: -2 },
  display: { fontSize: 36, lineHeight: 42, fontWeight: '800', letterSpacing: -1.2 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '900', letterSpacing: -0.8 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.5 },
  subheading: { fontSize: 17, lineHeight: 23, fontWeight: '700', letterSpacing: -0.3 },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  large: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  cardTitle: { fontSize: 14, lineHeight: 20, fontWeight: '700', letterSpacing: -0.1 },
  strong: { fontSize: 13, lineHeight: 19, fontWeight: '600' },
  body: { fontSize: 13, lineHeight: 20, fontWeight: '400' },
  meta: { fontSize: 12, lineHeight: 17, fontWeight: '400' },
  tag: { fontSize: 11, lineHeight: 16, fontWeight: '700' },
  label: { fontSize: 11, lineHeight: 16, fontWeight: '700', letterSpacing: 1.1, textTransform: 'uppercase' },
} as const;

/** The most points that the system's text size adds. Body text doubles, and a heading stays larger than it. */
const TEXT_GROWTH = 13;

export const largestScale = (fontSize: number): number => 1 + TEXT_GROWTH / fontSize;

export type TextVariant = keyof typeof typeScale;
