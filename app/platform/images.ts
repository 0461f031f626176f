import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import type Svg from 'react-native-svg';

import { PAD, type Box } from '@/domain/ink';
import { pngSchema } from '@/domain/schemas';

type Size = Pick<Box, 'width' | 'height'>;

// At their printed size a logo has over 240 dpi, and a signature about 150, which keeps it under 15 KB.
const LOGO_SIZE: Size = { width: 720, height: 260 };
const SIGNATURE_SIZE: Size = { width: 440, height: 136 };
const WHOLE_IMAGE: Box = { x: 0, y: 0, width: 1, height: 1 };
const SNAPSHOT_TIMEOUT_MS = 5000;

/** The part `area` of an image, given in fractions, as a base64 PNG no larger than `maxSize`. */
async function toSmallPng(uri: string, area: Box, maxSize: Size): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const source = await context.renderAsync();
  const width = Math.floor(area.width * source.width);
  const height = Math.floor(area.height * source.height);
  const scale = Math.min(1, maxSize.width / width, maxSize.height / height);
  const image = await context
    .crop({
      originX: Math.floor(area.x * source.width),
      originY: Math.floor(area.y * source.height),
      width,
      height,
    })
    .resize({ width: Math.ceil(width * scale), height: Math.ceil(height * scale) })
    .renderAsync();
  const { base64, uri: saved } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  for (const native of [image, source, context]) native.release();
  // Phones also write the image to the cache, where a signature would outlive its report.
  if (Platform.OS !== 'web') new File(saved).delete();
  return pngSchema.parse(base64);
}

/** Undefined where the user cancels. The system's picker needs no permission. */
export async function pickLogo(): Promise<string | undefined> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  return asset && toSmallPng(asset.uri, WHOLE_IMAGE, LOGO_SIZE);
}

export async function snapshotSignature(drawing: Svg, area: Box): Promise<string> {
  // Given a size, iOS crops instead of scaling. Without one it draws at the screen's density.
  const size = Platform.OS === 'ios' ? undefined : { width: PAD.width * 1.5, height: PAD.height * 1.5 };
  // toDataURL may never call back, or call back with nothing.
  const snapshot = await pTimeout(
    new Promise<string | undefined>((resolve) => drawing.toDataURL(resolve, size)),
    {
      milliseconds: SNAPSHOT_TIMEOUT_MS,
    },
  );
  const png = pngSchema.parse(snapshot?.replace(/\s/g, ''));
  return toSmallPng(`data:image/png;base64,${png}`, area, SIGNATURE_SIZE);
}
