export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  hero: 48,
} as const;
export type Spacing = keyof typeof spacing;

export const radius = { sm: 12, md: 16, lg: 20, card: 24, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** How far text follows the system font size. */
export const maxFontScale = { body: 2, control: 1.5, tab: 1.35 } as const;

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';
export type ColorScheme = 'light' | 'dark';

export interface Palette {
  background: string;
  surface: string;
  border: string;
  /** The border of a button or chip, which must stand out inside a card. */
  controlBorder: string;
  /** The outline of a text field and the track of a switch that is off. */
  outline: string;
  text: string;
  textMuted: string;
  /** For icons, arcs and tracks. It has too little contrast for text. */
  brand: string;
  onAccent: string;
  tones: Record<Tone, { text: string; surface: string }>;
}

/** Colors that are the same in both schemes. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  emergency: '#991B1B',
  scrim: 'rgba(4, 10, 20, 0.6)',
  shadow: 'rgba(17, 24, 39, 0.05)',
} as const;

export const palettes: Record<ColorScheme, Palette> = {
  light: {
    background: '#FFF8F6',
    surface: '#FFFFFF',
    border: '#F1E8E4',
    controlBorder: '#E3D6D0',
    outline: '#8B929E',
    text: '#111827',
    textMuted: '#6B7280',
    brand: '#FF5A5F',
    onAccent: '#FFFFFF',
    tones: {
      accent: { text: '#C9353B', surface: '#FFF1F0' },
      success: { text: '#047857', surface: '#D1FAE5' },
      warning: { text: '#92400E', surface: '#FEF3C7' },
      danger: { text: '#B91C1C', surface: '#FEE2E2' },
      info: { text: '#075985', surface: '#E0F2FE' },
      neutral: { text: '#374151', surface: '#F3F4F6' },
    },
  },
  dark: {
    background: '#0B1727',
    surface: '#142235',
    border: '#243244',
    controlBorder: '#3A4A60',
    outline: '#64748B',
    text: '#F3F4F6',
    textMuted: '#B0B8C4',
    brand: '#FF6F60',
    onAccent: '#0B1727',
    tones: {
      accent: { text: '#FF6F60', surface: '#3A2430' },
      success: { text: '#34D399', surface: '#12352F' },
      warning: { text: '#FBBF24', surface: '#3A2F1C' },
      danger: { text: '#FCA5A5', surface: '#451F26' },
      info: { text: '#7DD3FC', surface: '#12324A' },
      neutral: { text: '#D1D5DB', surface: '#243244' },
    },
  },
};
