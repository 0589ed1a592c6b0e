import type { AppBlock } from '@/domain/focus/app-block'
import type { AppGroupOverview } from '@/domain/focus/app-group'
import { useTranslation } from 'react-i18next'
import { findActiveBlock } from '@/domain/focus/app-block'
import { getUnlockEndAt } from '@/domain/focus/app-group'
import { isBlockedBySchedule } from '@/domain/focus/group-schedule'
import { isLimitSpent } from '@/domain/focus/pause'
import { useAppBlocksQuery } from '@/hooks/queries/focus'
import { usePermissionQuery } from '@/hooks/queries/permissions'
import { useClockValue } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'

const COLOR_BY_STATUS = {
  needsApps: 'danger',
  study: 'streak',
  workout: 'streak',
  blockOff: 'danger',
  failed: 'danger',
  unlocked: 'accent',
  unenforced: 'textSecondary',
  blocked: 'streak',
  spent: 'streak',
  withinLimit: 'success',
} as const

type GroupStatus = keyof typeof COLOR_BY_STATUS

function getLimitStatus(group: AppGroupOverview, isGranted: boolean, now: number): GroupStatus {
  if (group.today.result === 'failed')
    return 'failed'
  if (now < getUnlockEndAt(group))
    return 'unlocked'
  if (isGranted && isBlockedBySchedule(group, now))
    return 'blocked'
  if (group.today.result === 'unenforced')
    return 'unenforced'
  return isLimitSpent(group, now) ? 'spent' : 'withinLimit'
}

function getStatus(group: AppGroupOverview, blocks: readonly AppBlock[], isGranted: boolean, now: number): GroupStatus {
  if (group.restriction.appTokens.length === 0)
    return 'needsApps'
  const block = findActiveBlock(blocks, [group.id], now)
  if (block)
    return isGranted ? block.reason : 'blockOff'
  return getLimitStatus(group, isGranted, now)
}

export function useGroupStatus(group: AppGroupOverview) {
  const { t } = useTranslation('focus')
  const { formatTime } = useFormatters()
  const { data: blocks = [] } = useAppBlocksQuery()
  const { data: permissionStatus = 'granted' } = usePermissionQuery('screenTime')
  const status = useClockValue(now => getStatus(group, blocks, permissionStatus === 'granted', now))
  return { label: t(`status.${status}`, { time: formatTime(getUnlockEndAt(group)) }), color: COLOR_BY_STATUS[status] }
}
