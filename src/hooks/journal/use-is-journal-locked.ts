import { useStore } from 'zustand'
import { useServices } from '@/hooks/use-services'
import { useSetting } from '@/hooks/use-settings'

/** The reactive form of `isJournalLocked`. While true, render nothing from the journal. */
export function useIsJournalLocked(): boolean {
  const isUnlocked = useStore(useServices().journalLockStore, state => state.isUnlocked)
  return useSetting('isJournalLockEnabled') && !isUnlocked
}
