import type { SecureStore } from '@/platform/secure-store'
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

export function createExpoSecureStore(): SecureStore {
  return {
    getItem: getItemAsync,
    // The background task starts the app while the phone is locked, and no token may reach a backup.
    setItem: (key, value) => setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
    removeItem: deleteItemAsync,
  }
}
