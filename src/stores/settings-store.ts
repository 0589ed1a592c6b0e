import type { StoreApi } from 'zustand/vanilla'
import type { Settings } from '@/domain/settings/settings'
import type { MeasurementSystem } from '@/domain/units'
import type { KeyValueStore } from '@/platform/key-value-store'
import { createJSONStorage, persist } from 'zustand/middleware'
import { createStore } from 'zustand/vanilla'
import { createDefaultSettings } from '@/domain/settings/settings'

export type SettingsStore = StoreApi<Settings>

export function createSettingsStore(keyValueStore: KeyValueStore, measurementSystem: MeasurementSystem): SettingsStore {
  return createStore<Settings>()(persist(
    () => createDefaultSettings(measurementSystem),
    { name: 'settings', storage: createJSONStorage(() => keyValueStore) },
  ))
}
