import { createStore } from 'zustand'

/** Not persisted, so that every launch starts locked. */
export function createJournalLockStore() {
  return createStore(() => ({ isUnlocked: false }))
}

export type JournalLockStore = ReturnType<typeof createJournalLockStore>
