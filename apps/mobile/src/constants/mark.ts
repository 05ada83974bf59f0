const circle = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

/** The app's mark on a 100 x 100 square: a drop that holds three people. Fill it with the even-odd rule. */
export const MARK = [
  'M50 4C60 20 84 41 84 62a34 34 0 0 1-68 0C16 41 40 20 50 4Z',
  circle(50, 49, 7.5),
  circle(32.5, 56, 5),
  circle(67.5, 56, 5),
  'M38 80v-8a12 12 0 0 1 24 0v8Z',
  'M25.5 76v-4a8 8 0 0 1 11-7.5a16 16 0 0 0-1.5 7.5v4Z',
  'M74.5 76v-4a8 8 0 0 0-11-7.5a16 16 0 0 1 1.5 7.5v4Z',
].join('');
