import { radius, size, space } from './tokens';

export type Scheme = 'light' | 'dark';
export type Tone = 'red' | 'success' | 'warning' | 'info' | 'neutral';
/** A colour for text or an icon. */
export type Ink = 'text' | 'muted' | 'faint' | 'onRed' | Tone;

interface ToneColors {
  /** Readable on the page, a card and the tint. */
  text: string;
  /** For stripes, bars and dots. */
  solid: string;
  tint: string;
  border: string;
}

const RED = '#DC1E1E';

const PALETTES = {
  dark: {
    surfaces: { page: '#080808', card: '#111111', input: '#141414', raised: '#1F1F1F' },
    lines: { border: '#FFFFFF14', outline: '#FFFFFF66', backdrop: '#000000B8' },
    inks: { text: '#FFFFFF', muted: '#FFFFFFA3', faint: '#FFFFFF80' },
    tones: { red: '#F05252', success: '#22C55E', warning: '#FAC775', info: '#60A5FA', neutral: '#A8A8A8' },
  },
  light: {
    surfaces: { page: '#F3F4F6', card: '#FFFFFF', input: '#FFFFFF', raised: '#E7E8EC' },
    lines: { border: '#00000014', outline: '#0000006B', backdrop: '#00000073' },
    inks: { text: '#111111', muted: '#000000A8', faint: '#0000008F' },
    tones: { red: '#C81A1A', success: '#147A39', warning: '#A84D08', info: '#2563EB', neutral: '#575757' },
  },
};

type Palette = (typeof PALETTES)[Scheme];

export interface Theme {
  scheme: Scheme;
  colors: Palette['surfaces'] &
    Palette['lines'] &
    Palette['inks'] & { red: string; onRed: string; onRedTint: string };
  tones: Record<Tone, ToneColors>;
  space: typeof space;
  radius: typeof radius;
  size: typeof size;
}

/** An opaque blend, so that text on a tint has the same contrast on the page as on a card. */
function blend(color: string, ground: string, share: number): string {
  const channel = (hex: string, at: number): number => parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) => channel(color, at) * share + channel(ground, at) * (1 - share));
  return `#${mixed.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

function buildTheme(scheme: Scheme): Theme {
  const { surfaces, lines, inks, tones } = PALETTES[scheme];
  const tone = (text: string, solid = text): ToneColors => ({
    text,
    solid,
    tint: blend(solid, surfaces.card, 0.08),
    border: blend(solid, surfaces.card, 0.19),
  });
  return {
    scheme,
    colors: { ...surfaces, ...lines, ...inks, red: RED, onRed: '#FFFFFF', onRedTint: '#FFFFFF29' },
    tones: {
      red: tone(tones.red, RED),
      success: tone(tones.success),
      warning: tone(tones.warning),
      info: tone(tones.info),
      neutral: tone(tones.neutral),
    },
    space,
    radius,
    size,
  };
}

export const themes: Record<Scheme, Theme> = { light: buildTheme('light'), dark: buildTheme('dark') };

export function inkColor(theme: Theme, ink: Ink): string {
  const isPlain = ink === 'text' || ink === 'muted' || ink === 'faint' || ink === 'onRed';
  return isPlain ? theme.colors[ink] : theme.tones[ink].text;
}

/** One value for each tone, for styles that differ only in colour. */
export function byTone<T>(theme: Theme, make: (colors: ToneColors) => T): Record<Tone, T> {
  const entries = Object.entries(theme.tones).map(([tone, colors]) => [tone, make(colors)]);
  return Object.fromEntries(entries) as Record<Tone, T>;
}
