// react-native-mmkv-storage
import {phone} from './phone';

const storage = {
  getString: (key) => phone.records.get(key) ?? null,
  setString(key, value) {
    if (typeof value !== 'string') throw new Error('Expected a string');
    if (!phone.losesWrites) phone.records.set(key, value);
    return true;
  },
  removeItem(key) {
    if (!phone.losesWrites) phone.records.delete(key);
    return true;
  },
};

export function MMKVLoader() {
  return {initialize: () => storage};
}
