import type { AppGroupOverview } from '@/domain/focus/app-group'
import type { UsageMetric } from '@/domain/focus/limit'
import { useTranslation } from 'react-i18next'
import { findDailyLimit, getCountedUse } from '@/domain/focus/app-group'
import { USAGE_METRICS } from '@/domain/focus/limit'
import { useFormatters } from '@/hooks/use-formatters'
import { useServices } from '@/hooks/use-services'

export function useFocusFormatters() {
  const { t } = useTranslation('focus')
  const { formatDuration } = useFormatters()
  const { isUsageEstimated } = useServices().screenTime

  function markEstimate(text: string) {
    return isUsageEstimated ? t('usage.approximate', { value: text }) : text
  }

  /** Whole minutes of use, marked as approximate where they are. */
  function formatUsedMinutes(minutes: number) {
    return markEstimate(formatDuration(Math.floor(minutes) * 60))
  }

  function formatUse(metric: UsageMetric, used: number, limit: number) {
    return metric === 'opens'
      ? t('usage.opensToday', { used, count: limit })
      : markEstimate(t('usage.minutesToday', { used: Math.floor(used), limit }))
  }

  /** Today's use against each of today's limits, such as "2 of 3 opens today". Without a limit, the minutes alone. */
  function listTodayUses(group: AppGroupOverview): { text: string, fraction: number | null }[] {
    const { today } = group
    const uses = USAGE_METRICS.flatMap((metric) => {
      const limit = findDailyLimit(group, metric, today.date)
      const used = getCountedUse(today, metric)
      return limit === null ? [] : [{ text: formatUse(metric, used, limit), fraction: used / limit }]
    })
    if (uses.length > 0)
      return uses
    return [{ text: t('usage.timeToday', { duration: formatUsedMinutes(today.minutes) }), fraction: null }]
  }

  return { formatUsedMinutes, listTodayUses }
}
