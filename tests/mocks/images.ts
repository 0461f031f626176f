import { randomUUID } from 'node:crypto';

import { File, Paths } from './fileSystem';

// Two different one-pixel images.
export const SIGNATURE_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
export const LOGO_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

export const SaveFormat = { PNG: 'png' };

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
      crop: jest.fn(() => context),
      resize: jest.fn(() => context),
      renderAsync: async () => ({ width: 900, height: 540, saveAsync, release() {} }),
      release() {},
    };
    return context;
  }),
};
