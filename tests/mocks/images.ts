// Two different one-pixel images.
export const SIGNATURE_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
export const LOGO_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

export const SaveFormat = { PNG: 'png' };

/** Hands a data URI's image back as it came. */
export const ImageManipulator = {
  manipulate: jest.fn((uri) => {
    const saveAsync = async () => ({ base64: uri.split('base64,')[1] ?? LOGO_PNG });
    const context = {
      crop: jest.fn(() => context),
      resize: jest.fn(() => context),
      renderAsync: async () => ({ width: 900, height: 540, saveAsync, release() {} }),
      release() {},
    };
    return context;
  }),
};
