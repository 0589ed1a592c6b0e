import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useIsJournalLocked } from '@/hooks/journal/use-is-journal-locked'
import { useIsForeground } from '@/hooks/use-is-foreground'
import { useServices } from '@/hooks/use-services'
import { useSetting } from '@/hooks/use-settings'
import { showErrorToast } from '@/lib/toast'

/** Locks the journal when the app leaves the foreground, and keeps an unlocked one out of the app switcher. */
export function JournalLockEffect() {
  const { deviceLock, journalLockStore } = useServices()
  const isForeground = useIsForeground()
  const isLocked = useIsJournalLocked()
  const shouldHidePreview = useSetting('isJournalLockEnabled') && !isLocked

  // Not `isForeground`: it stays true when 'background' and 'active' arrive before one render, as after a suspension.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background')
        journalLockStore.setState({ isUnlocked: false })
    })
    return () => subscription.remove()
  }, [journalLockStore])

  // The system captures the preview before the locked state renders, so it stays hidden until the app returns.
  useEffect(() => {
    if (isForeground)
      deviceLock.setPreviewHidden(shouldHidePreview).catch(showErrorToast)
  }, [isForeground, shouldHidePreview, deviceLock])

  return null
}
