import type { secrets as keychain } from "./secrets"

/** A browser has no keychain. The content security policy keeps other scripts out of here. */
export const secrets: typeof keychain = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  erase: async (key) => localStorage.removeItem(key),
}
