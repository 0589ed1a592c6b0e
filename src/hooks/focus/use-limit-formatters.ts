import type { Restriction } from '@/domain/focus/app-group'
import type { Limit } from '@/domain/focus/limit'
import { useTranslation } from 'react-i18next'
import { listWeekdays } from '@/domain/date'
import { useFormatters } from '@/hooks/use-formatters'
import { useWeekStartsOn } from '@/hooks/use-settings'

export function useLimitFormatters() {
  const { t } = useTranslation('focus')
  const { formatDuration, formatMinuteOfDay, formatWeekday } = useFormatters()
  const orderedWeekdays = listWeekdays(useWeekStartsOn())

  function formatLimit(limit: Limit) {
    const isEveryDay = limit.weekdays.length === orderedWeekdays.length
    const days = orderedWeekdays.filter(day => limit.weekdays.includes(day)).map(day => formatWeekday(day, 'weekdayShort'))
    if (limit.type === 'schedule') {
      return t('limit.schedule', {
        days: isEveryDay ? t('limit.everyDay') : days.join(', '),
        start: formatMinuteOfDay(limit.startMinute),
        end: formatMinuteOfDay(limit.endMinute),
      })
    }
    const text = limit.type === 'opens'
      ? t('limit.opens', { count: limit.value })
      : t('limit.minutes', { duration: formatDuration(limit.value * 60) })
    return isEveryDay ? text : `${text} · ${days.join(', ')}`
  }

  function formatLimits(limits: readonly Limit[], separator = '\n') {
    return limits.map(formatLimit).join(separator)
  }

  /** The parts of a restriction other than its limits. */
  function formatDetails({ appTokens, unlockMin, isBlockedDuringWorkouts }: Restriction) {
    const text = t('limit.details', { count: appTokens.length, minutes: unlockMin })
    return isBlockedDuringWorkouts ? `${text} · ${t('limit.workoutBlock')}` : text
  }

  return { formatLimits, formatDetails }
}
