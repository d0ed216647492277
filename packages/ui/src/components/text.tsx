import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { usePalette } from '../theme';
import { maxFontScale, type Tone } from '../tokens';

const variants = StyleSheet.create({
  hero: { fontSize: 60, lineHeight: 68, fontWeight: '800', letterSpacing: -1 },
  display: { fontSize: 30, lineHeight: 38, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  subheading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone | 'muted';
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  const toneColor = tone === 'muted' ? palette.textMuted : tone && palette.tones[tone].text;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale.body}
      style={[
        variants[variant],
        { color: toneColor ?? palette.text },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
