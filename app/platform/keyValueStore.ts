import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { KeyValueStore } from './contracts';
import { guardIosWrites } from './iosWrites';

const write: KeyValueStore['set'] = (entries) => AsyncStorage.multiSet(entries);

export const keyValueStore: KeyValueStore = {
  claim: async () => true,
  get: async (key) => (await AsyncStorage.getItem(key)) ?? undefined,
  set: Platform.OS === 'ios' ? guardIosWrites(write) : write,
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: () => AsyncStorage.getAllKeys(),
};
