export const values = new Map();

const storage = {
  getItem: jest.fn(async (key) => values.get(key) ?? null),
  getAllKeys: jest.fn(async () => [...values.keys()]),
  multiSet: jest.fn(async (entries) => {
    if (entries.length === 0) throw new Error('multiSet takes no empty batch');
    entries.forEach(([key, value]) => values.set(key, value));
  }),
  multiRemove: jest.fn(async (keys) => keys.forEach((key) => values.delete(key))),
  clear: async () => values.clear(),
};

export default storage;
