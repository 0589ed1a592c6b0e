import type { AppGroupOverview, Limit } from '@/domain/focus/app-group'
import type { Schedule } from '@/domain/focus/schedule'
import { useTranslation } from 'react-i18next'
import { listWeekdays } from '@/domain/date'
import { useFormatters } from '@/hooks/use-formatters'
import { useServices } from '@/hooks/use-services'
import { useWeekStartsOn } from '@/hooks/use-settings'

export function useFocusFormatters() {
  const { t } = useTranslation('focus')
  const { formatDuration, formatMinuteOfDay, formatWeekday } = useFormatters()
  const { isUsageEstimated } = useServices().screenTime
  const orderedWeekdays = listWeekdays(useWeekStartsOn())

  function markEstimate(text: string) {
    return isUsageEstimated ? t('usage.approximate', { value: text }) : text
  }

  /** Whole minutes of use, marked as approximate where they are. */
  function formatUsedMinutes(minutes: number) {
    return markEstimate(formatDuration(Math.floor(minutes) * 60))
  }

  function formatSchedule({ weekdays, startMinute, endMinute }: Schedule) {
    const dayNames = orderedWeekdays.filter(day => weekdays.includes(day)).map(day => formatWeekday(day, 'weekdayShort'))
    return t('limit.schedule', {
      days: weekdays.length === orderedWeekdays.length ? t('limit.everyDay') : dayNames.join(', '),
      start: formatMinuteOfDay(startMinute),
      end: formatMinuteOfDay(endMinute),
    })
  }

  function formatLimit(limit: Limit) {
    if (limit.type === 'schedule')
      return formatSchedule(limit.schedule)
    return limit.type === 'opens'
      ? t('limit.opens', { count: limit.value })
      : t('limit.minutes', { duration: formatDuration(limit.value * 60) })
  }

  /** Today's use against the limit, such as "2 of 3 opens today". */
  function formatTodayUse({ restriction: { limit }, today }: AppGroupOverview) {
    if (limit.type === 'schedule')
      return t('usage.timeToday', { duration: formatUsedMinutes(today.minutes) })
    return limit.type === 'opens'
      ? t('usage.opensToday', { used: today.opens, count: limit.value })
      : markEstimate(t('usage.minutesToday', { used: Math.floor(today.minutes), limit: limit.value }))
  }

  return { formatUsedMinutes, formatLimit, formatTodayUse }
}
