import * as SecureStore from "expo-secure-store"

// Readable while the phone is locked, so that an app woken by a notification is still signed in.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secrets = {
  read: (key: string) => SecureStore.getItemAsync(key, options),
  write: (key: string, value: string) => SecureStore.setItemAsync(key, value, options),
  erase: (key: string) => SecureStore.deleteItemAsync(key, options),
}
