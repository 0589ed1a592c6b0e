import type { StoreApi } from 'zustand/vanilla'
import type { Settings } from '@/domain/settings/settings'
import type { KeyValueStore } from '@/platform/key-value-store'
import { createJSONStorage, persist } from 'zustand/middleware'
import { createStore } from 'zustand/vanilla'
import { settingsSchema } from '@/domain/settings/settings'

export type SettingsStore = StoreApi<Settings>

export function createSettingsStore(keyValueStore: KeyValueStore): SettingsStore {
  return createStore<Settings>()(persist(
    () => settingsSchema.parse({}),
    { name: 'settings', storage: createJSONStorage(() => keyValueStore) },
  ))
}
