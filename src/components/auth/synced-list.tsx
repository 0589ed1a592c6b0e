import type { ResourceName } from '@contracts/socket-events'
import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { Notice } from '@/components/ui/notice'
import { QueryFallback } from '@/components/ui/query-state'
import { useSyncStatus } from '@/hooks/auth/use-sync-status'

type SyncedListProps<Item extends { id: string }> = ComponentProps<typeof List<Item>> & { resourceName: ResourceName }

/** A `List` of cached server data. It reports a failed sync, and shows `emptyState` only after a successful one. */
export function SyncedList<Item extends { id: string }>(props: SyncedListProps<Item>) {
  const { resourceName, header, emptyState, ...listProps } = props
  const { t } = useTranslation('auth')
  const { syncState, isConnected, isUnreachable, requestSync } = useSyncStatus(resourceName)
  const cause = isConnected ? 'failed' : 'offline'
  const failureProps = {
    icon: 'cloud-offline-outline',
    action: isConnected ? { label: t('actions.retry'), onPress: requestSync } : undefined,
  } as const

  function renderHeader() {
    if (!isUnreachable || !listProps.query.data?.length)
      return header
    return (
      <>
        <Notice {...failureProps} message={t(`sync.${cause}.notice`)} />
        {header}
      </>
    )
  }

  function renderEmptyState() {
    if (syncState === 'current')
      return emptyState
    return isUnreachable
      ? <EmptyState {...failureProps} title={t(`sync.${cause}.title`)} message={t(`sync.${cause}.message`)} />
      : <QueryFallback query={{ data: undefined, error: null }} />
  }

  return <List {...listProps} header={renderHeader()} emptyState={renderEmptyState()} />
}
