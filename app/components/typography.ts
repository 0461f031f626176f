import mapValues from 'lodash/mapValues';

import { MAX_TEXT_SCALE, TYPE_SCALE } from '@/constants/tokens';
import { MANUAL_TEXT_SCALE } from '@/platform/textScale';

/** The props that set text in each size of the type scale, enlarged as far as the user asks and it may. */
export const TYPOGRAPHY = mapValues(TYPE_SCALE, (type) => {
  const maxScale = Math.min(
    MAX_TEXT_SCALE,
    ('maxFontSize' in type ? type.maxFontSize : Infinity) / type.fontSize,
  );
  const scale = Math.min(maxScale, MANUAL_TEXT_SCALE);
  return {
    maxFontSizeMultiplier: maxScale,
    style: {
      fontFamily: type.fontFamily,
      fontSize: type.fontSize * scale,
      lineHeight: type.lineHeight * scale,
    },
  };
});
