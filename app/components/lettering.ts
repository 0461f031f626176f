import mapValues from 'lodash/mapValues';

import { TEXT_GROWTH, TYPE_SCALE } from '@/constants/tokens';
import { UNAPPLIED_TEXT_SCALE } from '@/platform/textScale';

/** The props that set text in each size of the type scale, enlarged as far as the user asks and it may. */
export const LETTERING = mapValues(TYPE_SCALE, (type) => {
  const most = Math.min(TEXT_GROWTH, ('largest' in type ? type.largest : Infinity) / type.fontSize);
  const scale = Math.min(most, UNAPPLIED_TEXT_SCALE);
  return {
    maxFontSizeMultiplier: most,
    style: {
      fontFamily: type.fontFamily,
      fontSize: type.fontSize * scale,
      lineHeight: type.lineHeight * scale,
    },
  };
});
