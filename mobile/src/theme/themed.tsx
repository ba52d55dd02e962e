import { createContext, use } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkPalette, lightPalette } from './palette';
import type { Palette } from './palette';

const PaletteContext = createContext(lightPalette);

export function PaletteProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <PaletteContext value={useColorScheme() === 'dark' ? darkPalette : lightPalette}>
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Makes a hook that returns the styles for the current palette, built once for each. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Palette['scheme'], Styles>> = {};
  return function useStyles(): Styles {
    const palette = usePalette();
    return (sheets[palette.scheme] ??= StyleSheet.create(build(palette)));
  };
}
