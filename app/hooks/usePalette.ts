import memoize from 'lodash/memoize';
import { StyleSheet, useColorScheme } from 'react-native';

import { PALETTES, type Palette } from '@/constants/tokens';

export const usePalette = (): Palette => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];

/** A hook for a component's styles, which are built once for each palette. */
export function themed<Look extends StyleSheet.NamedStyles<Look>>(describe: (palette: Palette) => Look) {
  const build = memoize((palette: Palette) => StyleSheet.create(describe(palette)));
  return function useLook() {
    return build(usePalette());
  };
}
