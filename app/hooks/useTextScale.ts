import { useWindowDimensions } from 'react-native';

import { MAX_TEXT_SCALE } from '@/constants/tokens';
import { MANUAL_TEXT_SCALE } from '@/platform/textScale';

/** How much larger than standard the user reads body text. */
export const useTextScale = () =>
  Math.min(MAX_TEXT_SCALE, useWindowDimensions().fontScale * MANUAL_TEXT_SCALE);
