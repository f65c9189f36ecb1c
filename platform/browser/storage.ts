import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStore, SecretStore } from '../../src/services/device';

// IndexedDB, because the localStorage behind AsyncStorage's web build is full at about 5 MB.
const values = createStore('fieldfare', 'values');
const secretValues = createStore('fieldfare-secrets', 'values');

export const storage: KeyValueStore = {
  keys: () => keys<string>(values),
  read: (names) => getMany<string | undefined>(names, values),
  write: (entries) => setMany(entries, values),
  remove: (names) => delMany(names, values),
};

export const secrets: SecretStore = {
  read: (key) => get<string>(key, secretValues),
  write: (key, value) => set(key, value, secretValues),
  remove: (key) => del(key, secretValues),
};
