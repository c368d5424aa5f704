import {MMKVLoader} from 'react-native-mmkv-storage';

const storage = new MMKVLoader().initialize();

const get = (key) => storage.getString(key) ?? null;

// MMKV reports success even when it has lost the write.
function confirm(key, value) {
  if (get(key) !== value) throw new Error(`Could not write "${key}"`);
}

export const LocalStore = {
  get,
  set(key, value) {
    storage.setString(key, value);
    confirm(key, value);
  },
  remove(key) {
    storage.removeItem(key);
    confirm(key, null);
  },
};

// A phone runs one copy of the app.
export const claimStorage = async () => {};
