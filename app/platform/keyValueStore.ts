import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './contracts';

export const keyValueStore: KeyValueStore = {
  claim: async () => true,
  get: async (key) => (await AsyncStorage.getItem(key)) ?? undefined,
  set: (entries) => AsyncStorage.multiSet(entries),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: () => AsyncStorage.getAllKeys(),
};
