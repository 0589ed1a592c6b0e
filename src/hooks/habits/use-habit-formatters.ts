import type { HabitPeriod, HabitStatus } from '@/domain/habits/habit'
import { useTranslation } from 'react-i18next'

export function useHabitFormatters() {
  const { t } = useTranslation('habits')

  return {
    /** "3 weeks". */
    formatStreak: (period: HabitPeriod, count: number) => t(`streaks.${period}`, { count }),
    /** "2/3 this week", "Done today" or "Rest day". */
    formatPeriodProgress({ habit, periodCount, isPeriodMet, isScheduledToday }: HabitStatus): string {
      if (habit.kind === 'anti')
        return t(habit.lastRelapseDate ? 'anti.sinceRelapse' : 'anti.sinceStart')
      if (!isScheduledToday)
        return t('restDay')
      if (habit.period === 'daily' && habit.targetCount === 1 && periodCount <= 1)
        return t(isPeriodMet ? 'doneToday' : 'dueToday')
      const progress = t(`progress.${habit.period}`, { periodCount, targetCount: habit.targetCount })
      return isPeriodMet ? t('progress.met', { progress }) : progress
    },
  }
}
