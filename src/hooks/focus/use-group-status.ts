import type { AppGroupOverview } from '@/domain/focus/app-group'
import { useTranslation } from 'react-i18next'
import { getUnlockEndAt } from '@/domain/focus/app-group'
import { isLimitSpent } from '@/domain/focus/pause'
import { useClockValue } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'

const COLOR_BY_STATUS = {
  needsApps: 'danger',
  failed: 'danger',
  unlocked: 'accent',
  unenforced: 'textSecondary',
  blocked: 'streak',
  spent: 'streak',
  withinLimit: 'success',
} as const

function getStatus(group: AppGroupOverview, now: number): keyof typeof COLOR_BY_STATUS {
  if (group.restriction.appTokens.length === 0)
    return 'needsApps'
  if (group.today.result === 'failed')
    return 'failed'
  if (now < getUnlockEndAt(group))
    return 'unlocked'
  if (group.today.result === 'unenforced')
    return 'unenforced'
  if (isLimitSpent(group, now))
    return group.restriction.limit.type === 'schedule' ? 'blocked' : 'spent'
  return 'withinLimit'
}

export function useGroupStatus(group: AppGroupOverview) {
  const { t } = useTranslation('focus')
  const { formatTime } = useFormatters()
  const status = useClockValue(now => getStatus(group, now))
  return { label: t(`status.${status}`, { time: formatTime(getUnlockEndAt(group)) }), color: COLOR_BY_STATUS[status] }
}
