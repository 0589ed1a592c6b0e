import type { KeyValueStore } from '@/platform/key-value-store'
import { omit } from 'es-toolkit/object/omit'
import { createStoredValue } from './fake-key-value-store'

export function createFakeSecureStore(keyValueStore: KeyValueStore) {
  const items = createStoredValue<Record<string, string>>(keyValueStore, 'secureStore', {})
  return {
    getItem: async (key: string) => items.getValue()[key] ?? null,
    setItem: async (key: string, value: string) => items.setValue({ ...items.getValue(), [key]: value }),
    removeItem: async (key: string) => items.setValue(omit(items.getValue(), [key])),
    listKeys: () => Object.keys(items.getValue()),
  }
}
