import { useWindowDimensions } from 'react-native';

import { TEXT_GROWTH } from '@/constants/tokens';
import { UNAPPLIED_TEXT_SCALE } from '@/platform/textScale';

/** How much larger than standard the user reads body text. */
export const useTextScale = () =>
  Math.min(TEXT_GROWTH, useWindowDimensions().fontScale * UNAPPLIED_TEXT_SCALE);
