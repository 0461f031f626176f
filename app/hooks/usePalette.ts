import memoize from 'lodash/memoize';
import { StyleSheet, useColorScheme } from 'react-native';

import { PALETTES, type Palette } from '@/constants/tokens';

export const usePalette = (): Palette => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];

/** A hook for a component's styles, which are built once for each palette. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
) {
  const build = memoize((palette: Palette) => StyleSheet.create(describe(palette)));
  return function useStyles() {
    return build(usePalette());
  };
}
