import { inkColor, themes } from './themes';

const channels = (hex: string) => [1, 3, 5, 7].map((at) => parseInt(hex.slice(at, at + 2) || 'ff', 16) / 255);

/** WCAG's relative luminance of a colour laid over a ground. */
function luminance(color: string, ground: string) {
  const [top, under] = [channels(color), channels(ground)];
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, at) => {
    const value = top[at]! * top[3]! + under[at]! * (1 - top[3]!);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function contrast(color: string, ground: string) {
  const pair = [luminance(color, ground) + 0.05, luminance(ground, ground) + 0.05];
  return Math.max(...pair) / Math.min(...pair);
}

it.each(Object.values(themes))('keeps all text at a contrast of 4.5 in the $scheme theme', (theme) => {
  const { colors, tones } = theme;
  const grounds = [colors.page, colors.card, colors.input, ...Object.values(tones).map(({ tint }) => tint)];
  const inks = ['text', 'muted', 'faint', 'red', 'success', 'warning', 'info', 'neutral'] as const;
  const pairs = inks.flatMap((ink) => grounds.map((ground) => [inkColor(theme, ink), ground] as const));
  pairs.push([colors.onRed, colors.red]);
  expect(pairs.filter(([color, ground]) => contrast(color, ground) < 4.5)).toEqual([]);
});
