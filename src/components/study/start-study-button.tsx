import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { DEFAULT_STUDY_PLAN, isStudySessionActive } from '@/domain/study/study-session'
import { useLatestStudySessionQuery } from '@/hooks/queries/study'
import { useTermQuery } from '@/hooks/queries/terms'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { StudyPlanSheet } from './study-plan-sheet'

/** Opens the plan sheet with the last session's plan, or returns to the timer while a session is active. */
export function StartStudyButton({ label, subjectId }: { label: string, subjectId?: string }) {
  const { t } = useTranslation('study')
  const navigation = useAppNavigation()
  const { data: latestSession } = useLatestStudySessionQuery()
  const { data: term } = useTermQuery()
  const [isPlanning, setIsPlanning] = useState(false)
  const lastPlan = latestSession ?? DEFAULT_STUDY_PLAN
  // The last session can belong to an earlier term.
  const lastSubject = term?.subjects.find(subject => subject.name === latestSession?.subjectName)

  return (
    <>
      {latestSession && isStudySessionActive(latestSession)
        ? <Button icon="timer-outline" label={t('timer.return')} onPress={() => navigation.navigate('StudyTimer')} />
        : <Button icon="play" label={label} onPress={() => setIsPlanning(true)} />}
      {isPlanning && (
        <StudyPlanSheet
          defaultPlan={{ ...lastPlan, subjectId: subjectId ?? lastSubject?.id ?? null }}
          onClose={() => setIsPlanning(false)}
        />
      )}
    </>
  )
}
