import type { ReviewSectionProps } from '@/components/review/review-card'
import type { LocalDate } from '@/domain/date'
import type { ReviewUnit } from '@/domain/review/review-period'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { GoalsSection } from '@/components/review/goals-section'
import { HabitsSection } from '@/components/review/habits-section'
import { MoodSection } from '@/components/review/mood-section'
import { PatternsSection } from '@/components/review/patterns-section'
import { PeriodPicker } from '@/components/review/period-picker'
import { ScreenTimeSection } from '@/components/review/screen-time-section'
import { StudySection } from '@/components/review/study-section'
import { TrainingSection } from '@/components/review/training-section'
import { Notice } from '@/components/ui/notice'
import { QueryState } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { getReviewPeriod, REVIEW_UNITS } from '@/domain/review/review-period'
import { useIsJournalLocked } from '@/hooks/journal/use-is-journal-locked'
import { useHabitCalendar } from '@/hooks/queries/habits'
import { useUnlockJournalMutation } from '@/hooks/queries/journal'
import { useReviewQuery } from '@/hooks/queries/review'
import { useSetting } from '@/hooks/use-settings'

function JournalSections({ review }: ReviewSectionProps) {
  const { t } = useTranslation(['review', 'journal'])
  const isLocked = useIsJournalLocked()
  const unlockJournalMutation = useUnlockJournalMutation()
  if (isLocked) {
    const action = { label: t('journal:lock.unlock'), onPress: () => unlockJournalMutation.mutate() }
    return <Notice icon="lock-closed-outline" message={t('mood.locked')} action={action} />
  }
  return (
    <>
      <MoodSection review={review} />
      <PatternsSection />
    </>
  )
}

export function ReviewScreen() {
  const { t } = useTranslation('review')
  const calendar = useHabitCalendar()
  const isStudiesHidden = useSetting('isStudiesHidden')
  const [unit, setUnit] = useState<ReviewUnit>('week')
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null)
  const date = selectedDate !== null && selectedDate < calendar.todayDate ? selectedDate : calendar.todayDate
  const period = getReviewPeriod(unit, date, calendar)
  const query = useReviewQuery(period)
  return (
    <Screen title={t(`titles.${unit}`)}>
      <SegmentedControl
        label={t('period')}
        options={REVIEW_UNITS.map(value => ({ value, label: t(`periods.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <PeriodPicker period={period} onChangeDate={setSelectedDate} />
      <QueryState query={query} isFullScreen>
        {review => (
          <>
            <HabitsSection review={review} />
            <TrainingSection review={review} />
            {!isStudiesHidden && <StudySection review={review} />}
            <ScreenTimeSection review={review} />
            <GoalsSection review={review} />
            <JournalSections review={review} />
          </>
        )}
      </QueryState>
    </Screen>
  )
}
