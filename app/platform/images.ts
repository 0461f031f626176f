import { launchImageLibraryAsync } from 'expo-image-picker';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import type Svg from 'react-native-svg';

import type { Box, Size } from '@/domain/ink';
import { pngSchema } from '@/domain/schemas';

import { cropToPng } from './cropToPng';

// At their printed size a logo has 300 dpi, and a signature about 150, which keeps it under 15 KB.
const LOGO_SIZE: Size = { width: 840, height: 280 };
const SIGNATURE_SIZE: Size = { width: 440, height: 136 };
const WHOLE_IMAGE: Box = { x: 0, y: 0, width: 1, height: 1 };
const SNAPSHOT_TIMEOUT = { milliseconds: 5000 };

/** Undefined where the user cancels. The system's picker needs no permission. */
export async function pickLogo(): Promise<string | undefined> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  return asset && pngSchema.parse(await cropToPng(asset.uri, WHOLE_IMAGE, LOGO_SIZE));
}

/** The part `area`, given in fractions, of a drawing that measures `points` on the screen. */
export async function snapshotSignature(drawing: Svg, points: Size, area: Box): Promise<string> {
  // iOS takes points, draws at the screen's density and crops to any other size. The others scale to pixels.
  const scale = Platform.OS === 'ios' ? 1 : 2;
  const size = { width: points.width * scale, height: points.height * scale };
  // toDataURL may never call back, or call back with nothing.
  const snapshot = await pTimeout(
    new Promise<string | undefined>((resolve) => drawing.toDataURL(resolve, size)),
    SNAPSHOT_TIMEOUT,
  );
  const png = pngSchema.parse(snapshot?.replace(/\s/g, ''));
  return pngSchema.parse(await cropToPng(`data:image/png;base64,${png}`, area, SIGNATURE_SIZE));
}
