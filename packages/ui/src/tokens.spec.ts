import { describe, expect, it } from 'vitest';
import { palettes } from './tokens';

function computeLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = Number.parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function computeContrast(colors: string[]) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  it('gives every text color a contrast of at least 4.5', () => {
    const tones = Object.values(palette.tones);
    const textColors = [palette.text, palette.textMuted, ...tones.map(({ text }) => text)];
    const colorPairs = [
      [palette.onAccent, palette.tones.accent.text],
      ...tones.map(({ text, surface }) => [text, surface]),
      ...textColors.map((text) => [text, palette.background]),
      ...textColors.map((text) => [text, palette.surface]),
    ];

    expect(colorPairs.filter((pair) => computeContrast(pair) < 4.5)).toEqual([]);
  });
});
