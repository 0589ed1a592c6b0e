import type { KeyValueStore } from '@/platform/key-value-store'
import { createMMKV } from 'react-native-mmkv'

export function createMmkvKeyValueStore(): KeyValueStore {
  const storage = createMMKV()
  return {
    getItem: key => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: key => storage.remove(key),
  }
}
