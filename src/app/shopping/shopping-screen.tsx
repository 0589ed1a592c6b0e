import type { ShoppingList } from '@/domain/shopping/shopping-list'
import { useTranslation } from 'react-i18next'
import { ListMenuButton } from '@/components/shopping/list-menu-button'
import { QuickAddBar } from '@/components/shopping/quick-add-bar'
import { ShoppingSections } from '@/components/shopping/shopping-sections'
import { IconButton } from '@/components/ui/button'
import { FilterChips } from '@/components/ui/filter-chips'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { Toolbar } from '@/components/ui/toolbar'
import { useShoppingListsQuery } from '@/hooks/queries/shopping'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useSetting, useUpdateSettings } from '@/hooks/use-settings'

function ShoppingListView({ lists }: { lists: readonly ShoppingList[] }) {
  const { t } = useTranslation('shopping')
  const navigation = useAppNavigation()
  const selectedListId = useSetting('shoppingListId')
  const updateSettings = useUpdateSettings()
  const list = lists.find(({ id }) => id === selectedListId) ?? lists[0]!

  return (
    <Screen
      title={t('areas.shopping')}
      isScrollable={false}
      actions={(
        <>
          <IconButton icon="time-outline" label={t('past.title')} onPress={() => navigation.navigate('PastItems', { list })} />
          <ListMenuButton list={list} lists={lists} />
        </>
      )}
    >
      <Toolbar>
        {lists.length > 1 && (
          <FilterChips
            options={lists.map(({ id, name }) => ({ value: id, label: name }))}
            value={list.id}
            onChange={shoppingListId => updateSettings({ shoppingListId })}
          />
        )}
        <QuickAddBar listId={list.id} />
      </Toolbar>
      <ShoppingSections key={list.id} listId={list.id} />
    </Screen>
  )
}

export function ShoppingScreen() {
  const { t } = useTranslation()
  const query = useShoppingListsQuery()
  return <QueryScreen title={t('areas.shopping')} query={query}>{lists => <ShoppingListView lists={lists} />}</QueryScreen>
}
