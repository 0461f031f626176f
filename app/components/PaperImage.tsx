import { Image } from 'react-native';

import { RADIUS } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

/** A logo or signature on white, as it prints, whatever the theme. */
export function PaperImage({ png, label }: { png: string; label: string }) {
  const style = { height: 96, backgroundColor: usePalette().paper, borderRadius: RADIUS.control };
  return (
    <Image
      aria-label={label}
      resizeMode="contain"
      source={{ uri: `data:image/png;base64,${png}` }}
      style={style}
    />
  );
}
