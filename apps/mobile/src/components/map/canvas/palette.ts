import type { Theme } from '@/theme/themes';

export type MapPalette = Record<
  'land' | 'water' | 'area' | 'road' | 'text' | 'muted' | 'red' | 'onRed' | 'border',
  string
>;

/** The theme as plain values, because a web view shares no React context with the app. */
export function mapPalette({ colors, tones }: Theme): MapPalette {
  const { card: land, raised: area, outline: road, text, red, onRed } = colors;
  const { text: muted, border } = tones.neutral;
  return { land, water: tones.info.border, area, road, text, muted, red, onRed, border };
}
