import { createContext, use } from 'react';
import { type ColorScheme, type Palette, palettes } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return palettes[use(ColorSchemeContext)];
}
