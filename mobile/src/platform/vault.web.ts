import type * as Phone from './vault';

/** A browser has no keychain. Its storage is at least closed to other sites. */
export const vault: typeof Phone.vault = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
