import type { StudySession } from '@/domain/study/study-session'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ExamCard } from '@/components/school/exam-card'
import { ExpiredStopwatchNotice } from '@/components/study/expired-stopwatch-notice'
import { StartStudyButton } from '@/components/study/start-study-button'
import { StudyEntrySheet } from '@/components/study/study-entry-sheet'
import { StudyHistoryRow } from '@/components/study/study-history-row'
import { StudyProgressCard } from '@/components/study/study-progress-card'
import { StudyTargetCard } from '@/components/study/study-target-card'
import { Button, IconButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { SPACING } from '@/config/tokens'
import { useExamsQuery } from '@/hooks/queries/school'
import { useStudyHistoryQuery } from '@/hooks/queries/study'
import { useOpenTarget } from '@/hooks/use-app-navigation'

const PREVIEW_EXAM_COUNT = 2

function ExamPreparationSection() {
  const { t } = useTranslation('study')
  const openTarget = useOpenTarget()
  const { data: exams = [] } = useExamsQuery('upcoming')

  if (exams.length === 0)
    return null
  return (
    <>
      <SectionHeader title={t('examPreparation')}>
        <Button label={t('actions.seeAll')} variant="ghost" isCompact onPress={() => openTarget({ name: 'School' })} />
      </SectionHeader>
      {exams.slice(0, PREVIEW_EXAM_COUNT).map(exam => <ExamCard key={exam.id} exam={exam} />)}
    </>
  )
}

export function StudyScreen() {
  const { t } = useTranslation('study')
  const historyQuery = useStudyHistoryQuery()
  const hasHistory = Boolean(historyQuery.data?.length)
  const [entrySheet, setEntrySheet] = useState<{ storedSession?: StudySession } | null>(null)

  return (
    <Screen
      title={t('areas.study')}
      isScrollable={false}
      actions={<IconButton icon="add" label={t('entry.new')} isFilled onPress={() => setEntrySheet({})} />}
      footer={<StartStudyButton label={t('start')} />}
    >
      <List
        query={historyQuery}
        gap={SPACING.sm}
        header={(
          <>
            <ExpiredStopwatchNotice />
            <StudyTargetCard />
            {hasHistory && <StudyProgressCard />}
            <ExamPreparationSection />
            {hasHistory && <SectionHeader title={t('history.title')} />}
          </>
        )}
        renderItem={session => <StudyHistoryRow session={session} onPress={() => setEntrySheet({ storedSession: session })} />}
        emptyState={<EmptyState icon="timer-outline" title={t('history.emptyTitle')} message={t('history.emptyMessage')} />}
      />
      {entrySheet && <StudyEntrySheet {...entrySheet} onClose={() => setEntrySheet(null)} />}
    </Screen>
  )
}
