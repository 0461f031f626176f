import { planCrop } from '@/domain/imageCrop';
import type { Box, Size } from '@/domain/ink';

/**
 * Without expo-image-manipulator, which calls `toBlob` three times for this. Chromium encodes a blob only
 * when it is idle, and waits up to a second for that each time. `toDataURL` encodes at once.
 */
export async function cropToPng(uri: string, area: Box, limit: Size): Promise<string | undefined> {
  const source = new Image();
  source.src = uri;
  await source.decode();
  const { crop, size } = planCrop(source, area, limit);
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    source,
    crop.originX,
    crop.originY,
    crop.width,
    crop.height,
    0,
    0,
    size.width,
    size.height,
  );
  return canvas.toDataURL('image/png').split(',')[1];
}
