import type { StoreApi } from 'zustand/vanilla'
import type { ExternalDirectory } from '@/platform/external-directories'
import type { KeyValueStore } from '@/platform/key-value-store'
import { createJSONStorage, persist } from 'zustand/middleware'
import { createStore } from 'zustand/vanilla'

/** It belongs to this phone, so unlike the settings it is neither exported nor restored. */
export interface AutomaticBackupState {
  /** null while automatic backups are off. */
  directory: ExternalDirectory | null
  /** The verified archives that this phone has written to `directory`, oldest first. Only these are ever deleted. */
  archives: { fileName: string, exportedAt: number, contentChecksum: string }[]
  /** A copy that has started and is not verified. */
  unverifiedFileName: string | null
  /** When the data was last compared with the newest archive. */
  comparedAt: number
  failure: 'unavailable' | 'diskFull' | 'failed' | null
}

export type AutomaticBackupStore = StoreApi<AutomaticBackupState>

export const INITIAL_BACKUP_STATE: AutomaticBackupState
  = { directory: null, archives: [], unverifiedFileName: null, comparedAt: 0, failure: null }

export function createAutomaticBackupStore(keyValueStore: KeyValueStore): AutomaticBackupStore {
  return createStore<AutomaticBackupState>()(persist(
    () => INITIAL_BACKUP_STATE,
    { name: 'automatic-backup', storage: createJSONStorage(() => keyValueStore) },
  ))
}
