import type { ReactNode } from 'react'
import type { DashboardItemType } from '@/domain/dashboard/layout'
import { difference } from 'es-toolkit/array/difference'
import { without } from 'es-toolkit/array/without'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { ListRow } from '@/components/ui/list-row'
import { ReorderList } from '@/components/ui/reorder-list'
import { SectionHeader } from '@/components/ui/section-header'
import { mergeVisibleOrder } from '@/domain/dashboard/layout'
import { useVisibleItems } from '@/hooks/use-visible-items'

interface DashboardListEditorProps<Type> {
  allTypes: readonly Type[]
  chosenTypes: readonly Type[]
  getLabel: (type: Type) => string
  header: ReactNode
  onChange: (chosenTypes: Type[]) => void
}

/** Reorders, hides and adds the dashboard's cards, shortcuts or metrics. */
export function DashboardListEditor<Type extends DashboardItemType>(props: DashboardListEditorProps<Type>) {
  const { allTypes, chosenTypes, getLabel, header, onChange } = props
  const { t } = useTranslation('dashboard')
  const items = useVisibleItems(chosenTypes).map(id => ({ id, name: getLabel(id) }))
  const addableTypes = useVisibleItems(difference(allTypes, chosenTypes))
  return (
    <ReorderList
      items={items}
      getItemName={item => item.name}
      header={header}
      renderItem={({ id, name }) => (
        <ListRow
          title={name}
          trailing={(
            <IconButton
              icon="eye-off-outline"
              label={t('editor.hide', { name })}
              onPress={() => onChange(without(chosenTypes, id))}
            />
          )}
        />
      )}
      footer={addableTypes.length > 0 && (
        <>
          <SectionHeader title={t('actions.add')} />
          <ChipGroup>
            {addableTypes.map(type => (
              <Chip
                key={type}
                icon="add"
                label={getLabel(type)}
                accessibilityLabel={t('editor.add', { name: getLabel(type) })}
                onPress={() => onChange([...chosenTypes, type])}
              />
            ))}
          </ChipGroup>
        </>
      )}
      onReorder={orderedItems => onChange(mergeVisibleOrder(chosenTypes, orderedItems.map(item => item.id)))}
    />
  )
}
