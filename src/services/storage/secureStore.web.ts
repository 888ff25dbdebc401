import type { Secrets } from "./secureStore";

/** A browser has no keychain. Its local storage is private to this site and this profile. */
export const secrets: Secrets = {
  read: async (name) => localStorage.getItem(name),
  write: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};
