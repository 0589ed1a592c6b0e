import type { ShareListName } from '@contracts/feed'
import { SHARE_LIST_NAMES } from '@contracts/feed'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SyncedList } from '@/components/auth/synced-list'
import { ShareCard } from '@/components/feed/share-card'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Toolbar } from '@/components/ui/toolbar'
import { useSharesQuery } from '@/hooks/queries/feed'
import { useOpenTarget } from '@/hooks/use-app-navigation'

const EMPTY_STATE_TARGETS = { received: { name: 'Friends' }, own: { name: 'Gym' } } as const

function ShareList({ listName }: { listName: ShareListName }) {
  const { t } = useTranslation('feed')
  const openTarget = useOpenTarget()
  const query = useSharesQuery(listName)
  return (
    <SyncedList
      resourceName="feed"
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
      <Toolbar>
        <SegmentedControl
          label={t('areas.feed')}
          options={SHARE_LIST_NAMES.map(value => ({ value, label: t(`${value}.title`) }))}
          value={listName}
          onChange={setListName}
        />
      </Toolbar>
      <ShareList key={listName} listName={listName} />
    </Screen>
  )
}
