import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { planCrop } from '@/domain/imageCrop';
import type { Box, Size } from '@/domain/ink';

/** The part `area` of an image, given in fractions, as a base64 PNG no larger than `limit`. */
export async function cropToPng(uri: string, area: Box, limit: Size): Promise<string | undefined> {
  const context = ImageManipulator.manipulate(uri);
  const source = await context.renderAsync();
  const { crop, size } = planCrop(source, area, limit);
  const image = await context.crop(crop).resize(size).renderAsync();
  const { base64, uri: saved } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  for (const native of [image, source, context]) native.release();
  // The image is also written to the cache, where a signature would outlive its report.
  new File(saved).delete();
  return base64;
}
