import type { PropsWithChildren } from 'react'
import type { ShoppingItem, ShoppingSection } from '@/domain/shopping/shopping-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AnimatedRows } from '@/components/ui/animated-rows'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Column } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { StackingRow } from '@/components/ui/stacking-row'
import { Text } from '@/components/ui/text'
import { useShoppingSectionsQuery, useUpdateShoppingItemStatesMutation } from '@/hooks/queries/shopping'
import { useRetainedItems } from '@/hooks/use-retained-items'
import { showUndoToast } from '@/lib/toast'
import { ShoppingItemRow } from './shopping-item-row'
import { ShoppingItemSheet } from './shopping-item-sheet'

interface SectionCardProps extends PropsWithChildren {
  section: ShoppingSection
  onToggleItem: (toggledItem: ShoppingItem) => void
  onEditItem: (item: ShoppingItem) => void
}

/** `children` are the controls beside the heading. */
function SectionCard({ section, onToggleItem, onEditItem, children }: SectionCardProps) {
  const { t } = useTranslation('shopping')

  return (
    <Column gap="xs">
      <StackingRow trailing={children}>
        <Text role="heading" variant="smallBold" color="textSecondary">{section.aisle?.name ?? t('checked')}</Text>
      </StackingRow>
      <Card isList>
        {/* The key prevents row animations when the list recycles this card for another section. */}
        <AnimatedRows key={section.id}>
          {section.items.map(item => (
            <ShoppingItemRow key={item.id} item={item} onToggle={onToggleItem} onEdit={() => onEditItem(item)} />
          ))}
        </AnimatedRows>
      </Card>
    </Column>
  )
}

export function ShoppingSections({ listId }: { listId: string }) {
  const { t } = useTranslation('shopping')
  const query = useShoppingSectionsQuery(listId)
  const { items: sections, retainItem: retainSection, releaseItems: releaseSections } = useRetainedItems(query.data)
  const updateShoppingItemStatesMutation = useUpdateShoppingItemStatesMutation()
  const [editedItem, setEditedItem] = useState<ShoppingItem | null>(null)

  function toggleItem(section: ShoppingSection, toggledItem: ShoppingItem) {
    retainSection({ ...section, items: section.items.map(item => item.id === toggledItem.id ? toggledItem : item) })
    updateShoppingItemStatesMutation.mutate({ itemIds: [toggledItem.id], state: toggledItem.state })
  }

  function clearItems(items: ShoppingItem[]) {
    const itemIds = items.filter(item => item.state === 'checked').map(item => item.id)
    const restoreItems = () => updateShoppingItemStatesMutation.mutate({ itemIds, state: 'checked' })
    releaseSections()
    updateShoppingItemStatesMutation.mutate({ itemIds, state: 'cleared' }, {
      onSuccess: () => showUndoToast(t('cleared', { count: itemIds.length }), restoreItems),
    })
  }

  return (
    <>
      <List
        query={{ ...query, data: sections }}
        renderItem={section => (
          <SectionCard section={section} onToggleItem={item => toggleItem(section, item)} onEditItem={setEditedItem}>
            {!section.aisle && (
              <Button label={t('clearChecked')} variant="ghost" isCompact onPress={() => clearItems(section.items)} />
            )}
          </SectionCard>
        )}
        emptyState={<EmptyState icon="cart-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
      {editedItem && (
        <ShoppingItemSheet
          item={editedItem}
          listedItems={query.data?.flatMap(section => section.items) ?? []}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  )
}
