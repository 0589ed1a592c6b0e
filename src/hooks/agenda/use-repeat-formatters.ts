import type { LocalDate } from '@/domain/date'
import type { RepeatRule } from '@/domain/recurrence'
import { compact } from 'es-toolkit/array/compact'
import { useTranslation } from 'react-i18next'
import { getWeekday, listWeekdays } from '@/domain/date'
import { useFormatters } from '@/hooks/use-formatters'

const ORDINAL_NAMES = ['first', 'second', 'third', 'fourth'] as const

export function useRepeatFormatters(startDate: LocalDate) {
  const { t } = useTranslation('agenda')
  const { formatWeekday } = useFormatters()

  /** "Second Thursday". */
  function formatWeekOfMonth(weekOfMonth: number): string {
    return t(`repeat.weeksOfMonth.${ORDINAL_NAMES[weekOfMonth - 1] ?? 'last'}`, { weekday: formatWeekday(getWeekday(startDate)) })
  }

  /** "Every 2 weeks · Mon, Wed · 10 times". */
  function formatRule({ frequency, repeatInterval, weekdays, weekStartsOn, weekOfMonth, repeatCount }: RepeatRule): string {
    if (frequency === null)
      return t('frequencies.never')
    const sortedWeekdays = listWeekdays(weekStartsOn).filter(weekday => weekdays.includes(weekday))
    return compact([
      repeatInterval === 1 ? t(`frequencies.${frequency}`) : t(`repeat.intervals.${frequency}`, { repeatInterval }),
      sortedWeekdays.map(weekday => formatWeekday(weekday, 'weekdayShort')).join(', '),
      weekOfMonth && formatWeekOfMonth(weekOfMonth),
      repeatCount && t('repeat.times', { count: repeatCount }),
    ]).join(' · ')
  }

  return { formatWeekOfMonth, formatRule }
}
