import type { PropsWithChildren } from 'react'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { useIsJournalLocked } from '@/hooks/journal/use-is-journal-locked'
import { useUnlockJournalMutation } from '@/hooks/queries/journal'

/** Replaces a journal screen while the journal is locked, and prompts when that screen opens. */
export function JournalLockGuard({ children }: PropsWithChildren) {
  const { t } = useTranslation('journal')
  const isLocked = useIsJournalLocked()
  const { mutate: unlockJournal } = useUnlockJournalMutation()

  useEffect(() => unlockJournal(), [unlockJournal])

  if (!isLocked)
    return children
  return (
    <Screen title={t('areas.journal')}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('lock.title')}
        message={t('lock.message')}
        action={{ label: t('lock.unlock'), onPress: () => unlockJournal() }}
      />
    </Screen>
  )
}
