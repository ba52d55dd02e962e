import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Vault } from '../api/keyring';

// Sync may still be running when the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const vault: Vault = {
  get: (key) => getItemAsync(key, OPTIONS),
  set: (key, value) => setItemAsync(key, value, OPTIONS),
  remove: (key) => deleteItemAsync(key, OPTIONS),
};
