import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/ui/notice'
import { findRangeOnDate } from '@/domain/habits/habit'
import { useHabitPausesQuery, useResumeHabitsMutation } from '@/hooks/queries/habits'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'

/** Renders nothing unless a pause includes today. */
export function HabitPauseNotice() {
  const { t } = useTranslation('habits')
  const { formatDate } = useFormatters()
  const todayDate = useTodayDate()
  const { data: pauses = [] } = useHabitPausesQuery()
  const resumeHabitsMutation = useResumeHabitsMutation()
  const pause = findRangeOnDate(pauses, todayDate)

  return pause && (
    <Notice
      icon="pause-circle-outline"
      message={t('pause.notice', { date: formatDate(pause.endDate, 'short') })}
      action={{ label: t('pause.resume'), onPress: () => resumeHabitsMutation.mutate(todayDate) }}
    />
  )
}
