import type { ScreenProps } from '@/config/routes'
import type { Aisle } from '@/domain/shopping/shopping-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { NameSheet } from '@/components/form/name-sheet'
import { IconButton } from '@/components/ui/button'
import { ListRow } from '@/components/ui/list-row'
import { QueryState } from '@/components/ui/query-state'
import { ReorderList } from '@/components/ui/reorder-list'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { listOtherNames } from '@/domain/names'
import { OTHER_AISLE_ID } from '@/domain/shopping/shopping-list'
import { useAislesQuery, useDeleteAisleMutation, useSaveAislesMutation, useUpdateAisleOrderMutation } from '@/hooks/queries/shopping'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useServices } from '@/hooks/use-services'

function AisleSheet({ aisle, aisles, onClose }: { aisle?: Aisle, aisles: readonly Aisle[], onClose: () => void }) {
  const { t } = useTranslation('shopping')
  const { generateId } = useServices()
  const { confirmDelete } = useConfirmations()
  const saveAislesMutation = useSaveAislesMutation()
  const deleteAisleMutation = useDeleteAisleMutation()

  async function requestDeletion({ id, name }: Aisle) {
    const otherAisleName = aisles.find(candidate => candidate.id === OTHER_AISLE_ID)?.name
    if (await confirmDelete(name, t('aisle.deleteMessage', { otherAisleName })))
      deleteAisleMutation.mutate(id, { onSuccess: onClose })
  }

  return (
    <NameSheet
      title={t(aisle ? 'aisle.edit' : 'aisle.new')}
      label={t('name')}
      defaultName={aisle?.name}
      otherNames={listOtherNames(aisles, aisle?.name)}
      onSubmit={name => saveAislesMutation.mutateAsync([{ id: aisle?.id ?? generateId(), name }])}
      onDelete={aisle && aisle.id !== OTHER_AISLE_ID ? () => requestDeletion(aisle) : undefined}
      onClose={onClose}
    />
  )
}

export function AislesScreen({ route: { params: { list } } }: ScreenProps<'Aisles'>) {
  const { t } = useTranslation('shopping')
  const query = useAislesQuery(list.id)
  const updateAisleOrderMutation = useUpdateAisleOrderMutation()
  const [sheet, setSheet] = useState<{ aisle?: Aisle } | null>(null)

  return (
    <Screen
      title={t('aisle.listTitle')}
      subtitle={list.name}
      isScrollable={false}
      actions={query.data && <IconButton icon="add" label={t('aisle.new')} isFilled onPress={() => setSheet({})} />}
    >
      <QueryState query={query} isFullScreen>
        {aisles => (
          <ReorderList
            items={aisles}
            getItemName={aisle => aisle.name}
            header={<Text color="textSecondary">{t('aisle.orderHint')}</Text>}
            renderItem={aisle => <ListRow title={aisle.name} onPress={() => setSheet({ aisle })} />}
            onReorder={orderedAisles =>
              updateAisleOrderMutation.mutate({ listId: list.id, aisleIds: orderedAisles.map(aisle => aisle.id) })}
          />
        )}
      </QueryState>
      {sheet && query.data && <AisleSheet aisle={sheet.aisle} aisles={query.data} onClose={() => setSheet(null)} />}
    </Screen>
  )
}
