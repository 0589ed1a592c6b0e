import type { PropsWithChildren } from 'react'
import type { ScreenProps } from '@/config/routes'
import type { ShoppingItem, ShoppingSection } from '@/domain/shopping/shopping-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { QuickAddBar } from '@/components/shopping/quick-add-bar'
import { ShoppingItemRow } from '@/components/shopping/shopping-item-row'
import { ShoppingItemSheet } from '@/components/shopping/shopping-item-sheet'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Column, Row } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useShoppingSectionsQuery, useUpdateShoppingItemStatesMutation } from '@/hooks/queries/shopping'
import { showUndoToast } from '@/lib/toast'

/** `children` are the controls beside the heading. */
function SectionCard(
  { section, onEditItem, children }: PropsWithChildren<{ section: ShoppingSection, onEditItem: (item: ShoppingItem) => void }>,
) {
  const { t } = useTranslation('shopping')

  return (
    <Column gap="xs">
      <Row>
        <Text role="heading" variant="smallBold" color="textSecondary" isFlexible>{section.aisle?.name ?? t('checked')}</Text>
        {children}
      </Row>
      <Card isList>
        {section.items.map(item => <ShoppingItemRow key={item.id} item={item} onEdit={() => onEditItem(item)} />)}
      </Card>
    </Column>
  )
}

export function ShoppingScreen({ navigation }: ScreenProps<'Shopping'>) {
  const { t } = useTranslation('shopping')
  const query = useShoppingSectionsQuery()
  const updateShoppingItemStatesMutation = useUpdateShoppingItemStatesMutation()
  const [editedItem, setEditedItem] = useState<ShoppingItem | null>(null)

  function clearItems(items: ShoppingItem[]) {
    const itemIds = items.map(item => item.id)
    const restoreItems = () => updateShoppingItemStatesMutation.mutate({ itemIds, state: 'checked' })
    updateShoppingItemStatesMutation.mutate({ itemIds, state: 'cleared' }, {
      onSuccess: () => showUndoToast(t('cleared', { count: items.length }), restoreItems),
    })
  }

  return (
    <Screen
      title={t('areas.shopping')}
      isScrollable={false}
      actions={<Button label={t('aisle.listTitle')} variant="ghost" isCompact onPress={() => navigation.navigate('Aisles')} />}
    >
      <QuickAddBar />
      <List
        query={query}
        renderItem={section => (
          <SectionCard section={section} onEditItem={setEditedItem}>
            {!section.aisle && (
              <Button label={t('clearChecked')} variant="ghost" isCompact onPress={() => clearItems(section.items)} />
            )}
          </SectionCard>
        )}
        emptyState={<EmptyState icon="cart-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
      {editedItem && <ShoppingItemSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </Screen>
  )
}
