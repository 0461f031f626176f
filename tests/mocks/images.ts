import { randomUUID } from 'node:crypto';

import { File, Paths } from './fileSystem';

// Two different one-pixel images.
export const SIGNATURE_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
export const LOGO_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

export const SaveFormat = { PNG: 'png' };

/** The size of the image that is opened, and the `crop` and `size` that it was last given. */
export const lastImage = { source: { width: 900, height: 540 } };

/** Hands a data URI's image back as it came. */
export const ImageManipulator = {
  manipulate: jest.fn((uri) => {
    async function saveAsync() {
      const base64 = uri.split('base64,')[1] ?? LOGO_PNG;
      const file = new File(Paths.cache, 'ImageManipulator', `${randomUUID()}.png`);
      file.write(base64, { encoding: 'base64' });
      return { base64, uri: file.uri };
    }
    const context = {
      crop(crop) {
        const { width, height } = lastImage.source;
        const fits = crop.originX + crop.width <= width && crop.originY + crop.height <= height;
        if (!fits || crop.originX < 0 || crop.originY < 0) throw new Error('Invalid crop options');
        lastImage.crop = crop;
        return context;
      },
      resize(size) {
        lastImage.size = size;
        return context;
      },
      renderAsync: async () => ({ ...lastImage.source, saveAsync, release() {} }),
      release() {},
    };
    return context;
  }),
};
