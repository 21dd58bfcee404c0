import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './KeyValueStorage';

export const systemStorage: KeyValueStorage = {
  getItem: AsyncStorage.getItem,
  setItem: AsyncStorage.setItem,
  onOutsideWrite(listener) {
    window.addEventListener('storage', ({ key }) => key && listener(key));
  },
};
