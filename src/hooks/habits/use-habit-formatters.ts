import type { HabitPeriod, HabitStatus, StoredHabit } from '@/domain/habits/habit'
import { useTranslation } from 'react-i18next'
import { useFormatters } from '@/hooks/use-formatters'

export function useHabitFormatters() {
  const { t } = useTranslation('habits')
  const { formatAmount, formatNumber } = useFormatters()

  function formatTargetProgress({ habit: { period, targetCount, unit }, periodCount, isPeriodMet }: HabitStatus): string {
    if (period === 'daily' && unit === '' && targetCount === 1 && periodCount <= 1)
      return t(isPeriodMet ? 'doneToday' : 'dueToday')
    const counts = { periodCount: formatNumber(periodCount), targetCount: formatAmount(targetCount, unit) }
    const progress = t(`progress.${period}`, counts)
    return isPeriodMet ? t('progress.met', { progress }) : progress
  }

  return {
    /** "3 weeks". */
    formatStreak: (period: HabitPeriod, count: number) => t(`streaks.${period}`, { count }),
    /** "2 times", "1 relapse" or "1.5 l". */
    formatCount: ({ kind, unit }: StoredHabit, count: number) =>
      unit === '' ? t(`dayCounts.${kind}`, { count }) : formatAmount(count, unit),
    /** "2/3 this week", "0.5/2 l today", "Done today" or "Rest day". */
    formatPeriodProgress(status: HabitStatus): string {
      const { habit, isPeriodMet, isScheduledToday, todaySkipReason } = status
      if (habit.kind === 'anti')
        return t(habit.lastRelapseDate ? 'anti.sinceRelapse' : 'anti.sinceStart')
      if (todaySkipReason !== null)
        return isPeriodMet ? formatTargetProgress(status) : t(`skipReasons.${todaySkipReason}`)
      return isScheduledToday ? formatTargetProgress(status) : t('restDay')
    },
  }
}
