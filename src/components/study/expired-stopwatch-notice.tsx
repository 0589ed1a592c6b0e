import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/ui/notice'
import { isStopwatchExpired } from '@/domain/study/study-session'
import { useLatestStudySessionQuery } from '@/hooks/queries/study'
import { StudyEntrySheet } from './study-entry-sheet'

/** Offers to correct the latest session when it is an expired stopwatch. */
export function ExpiredStopwatchNotice() {
  const { t } = useTranslation('study')
  const { data: session } = useLatestStudySessionQuery()
  const [isEditing, setIsEditing] = useState(false)
  if (!session)
    return null

  const action = { label: t('entry.edit'), onPress: () => setIsEditing(true) }
  return (
    <>
      {isStopwatchExpired(session) && <Notice icon="time-outline" tone="streak" message={t('timer.expired')} action={action} />}
      {isEditing && <StudyEntrySheet storedSession={session} onClose={() => setIsEditing(false)} />}
    </>
  )
}
