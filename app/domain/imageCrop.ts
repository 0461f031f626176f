import type { Box, Size } from './ink';

/** The pixels of `source` that `area` covers, given in fractions, and their size once they fit within `limit`. */
export function planCrop(source: Size, area: Box, limit: Size) {
  const originX = Math.floor(area.x * source.width);
  const originY = Math.floor(area.y * source.height);
  const width = Math.min(source.width - originX, Math.ceil(area.width * source.width));
  const height = Math.min(source.height - originY, Math.ceil(area.height * source.height));
  const scale = Math.min(1, limit.width / width, limit.height / height);
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  return {
    crop: { originX, originY, width, height },
    size: { width: scaled(width), height: scaled(height) },
  };
}
