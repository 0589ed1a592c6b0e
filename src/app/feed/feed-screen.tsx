import type { ShareListName } from '@contracts/feed'
import { SHARE_LIST_NAMES } from '@contracts/feed'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { OfflineNotice } from '@/components/auth/offline-notice'
import { ShareCard } from '@/components/feed/share-card'
import { EmptyState } from '@/components/ui/empty-state'
import { Column } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { SPACING } from '@/config/tokens'
import { useSharesQuery } from '@/hooks/queries/feed'
import { useOpenTarget } from '@/hooks/use-app-navigation'

const EMPTY_STATE_TARGETS = { received: { name: 'Friends' }, own: { name: 'Gym' } } as const

function ShareList({ listName }: { listName: ShareListName }) {
  const { t } = useTranslation('feed')
  const openTarget = useOpenTarget()
  const query = useSharesQuery(listName)
  return (
    <List
      query={query}
      // The key resets a card's state when its row is recycled.
      renderItem={share => <ShareCard key={share.id} share={share} isOwn={listName === 'own'} />}
      emptyState={(
        <EmptyState
          icon={listName === 'own' ? 'share-outline' : 'newspaper-outline'}
          title={t(`${listName}.emptyTitle`)}
          message={t(`${listName}.emptyMessage`)}
          action={{ label: t(`${listName}.emptyAction`), onPress: () => openTarget(EMPTY_STATE_TARGETS[listName]) }}
        />
      )}
    />
  )
}

export function FeedScreen() {
  const { t } = useTranslation('feed')
  const [listName, setListName] = useState<ShareListName>('received')
  return (
    <Screen title={t('areas.feed')} isScrollable={false}>
      <Column gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs }}>
        <SegmentedControl
          label={t('areas.feed')}
          options={SHARE_LIST_NAMES.map(value => ({ value, label: t(`${value}.title`) }))}
          value={listName}
          onChange={setListName}
        />
        <OfflineNotice message={t('offline')} />
      </Column>
      <ShareList key={listName} listName={listName} />
    </Screen>
  )
}
