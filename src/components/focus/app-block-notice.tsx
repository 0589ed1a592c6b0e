import type { AppBlock } from '@/domain/focus/app-block'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/ui/notice'
import { useAppBlocksQuery, useAppGroupsQuery } from '@/hooks/queries/focus'
import { useClockValue } from '@/hooks/use-clock'
import { usePermissionAction } from '@/hooks/use-permission-action'

function BlockedGroupsNotice({ groupIds }: Pick<AppBlock, 'groupIds'>) {
  const { t } = useTranslation('focus')
  const permissionAction = usePermissionAction('screenTime')
  const { data: groups = [] } = useAppGroupsQuery()
  const blockedGroups = groups.filter(group => groupIds.includes(group.id) && group.restriction.appTokens.length > 0)
  if (blockedGroups.length === 0)
    return null
  const names = blockedGroups.map(group => group.name).join(', ')
  return permissionAction
    ? <Notice tone="danger" icon="lock-open-outline" message={t('notices.blockOff', { names })} action={permissionAction} />
    : <Notice icon="lock-closed-outline" message={t('notices.blocked', { names })} />
}

/** Names the groups that the running session blocks, or says that the block lacks its permission. */
export function AppBlockNotice({ reason }: Pick<AppBlock, 'reason'>) {
  const block = useAppBlocksQuery().data?.find(candidate => candidate.reason === reason)
  const isActive = useClockValue(now => now < (block?.blockedUntil ?? 0))
  return block && isActive ? <BlockedGroupsNotice groupIds={block.groupIds} /> : null
}
