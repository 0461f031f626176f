import CRC32 from 'crc-32';

import type { Size } from './ink';
import { pngSchema } from './schemas';

const HEADER = '\x89PNG\r\n\x1a\n';
const PADDING = /^[^=]*={0,2}$/;

const int32At = (bytes: string, at: number) =>
  [0, 1, 2, 3].reduce((value, offset) => (value << 8) | bytes.charCodeAt(at + offset), 0);

/** A PNG gives its size in bytes 16 to 23, which end with the 32nd character of its base64. */
export function pngSize(png: string): Size {
  const header = atob(png.slice(0, 32).replace(/=/g, '').padEnd(32, 'A'));
  const pixelsAt = (at: number) => int32At(header, at) >>> 0 || 1;
  return { width: pixelsAt(16), height: pixelsAt(20) };
}

/** Whether a base64 PNG is whole, by the checksum that each of its chunks carries. */
export function isIntactPng(png: unknown): png is string {
  const text = pngSchema.safeParse(png).data;
  if (!text || !PADDING.test(text)) return false;
  const bytes = atob(text);
  // The last character has spare bits, which no checksum covers.
  if (!bytes.startsWith(HEADER) || btoa(bytes) !== text) return false;
  for (let at = HEADER.length; ;) {
    const end = at + 12 + (int32At(bytes, at) >>> 0);
    if (end > bytes.length || CRC32.bstr(bytes.slice(at + 4, end - 4)) !== int32At(bytes, end - 4))
      return false;
    // Readers ignore a trailer, but a single byte is a spoilt padding character.
    if (bytes.startsWith('IEND', at + 4)) return bytes.length !== end + 1;
    at = end;
  }
}
