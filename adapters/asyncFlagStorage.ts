import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { FlagStorage } from 'services/dependencies';

const storage = createAsyncStorage('flags');

export const asyncFlagStorage: FlagStorage = {
  getFlag: async name => (await storage.getItem(name)) !== null,
  setFlag: name => storage.setItem(name, 'true'),
  clearFlags: () => storage.clear(),
};
