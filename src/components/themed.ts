import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightPalette, type Palette, raisedDarkPalette } from '@/theme';

export const PaletteContext = createContext(lightPalette);

export const usePalette = () => useContext(PaletteContext);

export const useRaisedPalette = () => (usePalette() === lightPalette ? lightPalette : raisedDarkPalette);

/** Makes a hook that gives one StyleSheet for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = new Map<Palette, Styles>();
  function sheetFor(palette: Palette): Styles {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
