import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette } from '@/constants/tokens';

/** The root follows the system's scheme, so that no text or icon needs a subscription of its own. */
export const PaletteContext = createContext<Palette>(PALETTES.light);

export const usePalette = () => useContext(PaletteContext);

/** A hook for a component's styles, which are built once for each palette. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
) {
  const build = memoize((palette: Palette) => StyleSheet.create(describe(palette)));
  return function useStyles() {
    return build(usePalette());
  };
}
