import type { ShoppingList } from '@/domain/shopping/shopping-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { NameSheet } from '@/components/form/name-sheet'
import { IconButton } from '@/components/ui/button'
import { listOtherNames } from '@/domain/names'
import { DEFAULT_LIST_ID, formatShoppingList, MAX_LIST_COUNT } from '@/domain/shopping/shopping-list'
import { useShareTextMutation } from '@/hooks/queries/sharing'
import { useDeleteShoppingListMutation, useSaveShoppingListMutation, useShoppingSectionsQuery } from '@/hooks/queries/shopping'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useDialogs } from '@/hooks/use-dialogs'
import { useServices } from '@/hooks/use-services'
import { useUpdateSettings } from '@/hooks/use-settings'

interface ListMenuButtonProps {
  list: ShoppingList
  lists: readonly ShoppingList[]
}

export function ListMenuButton({ list, lists }: ListMenuButtonProps) {
  const { t } = useTranslation('shopping')
  const { generateId } = useServices()
  const navigation = useAppNavigation()
  const { showMenu } = useDialogs()
  const { confirmDelete } = useConfirmations()
  const updateSettings = useUpdateSettings()
  const { data: sections = [] } = useShoppingSectionsQuery(list.id)
  const saveShoppingListMutation = useSaveShoppingListMutation()
  const deleteShoppingListMutation = useDeleteShoppingListMutation()
  const shareTextMutation = useShareTextMutation()
  const [editedList, setEditedList] = useState<ShoppingList | null>(null)

  async function saveList(savedList: ShoppingList) {
    await saveShoppingListMutation.mutateAsync(savedList)
    updateSettings({ shoppingListId: savedList.id })
  }

  async function requestDeletion() {
    if (!await confirmDelete(list.name, t('list.deleteMessage')))
      return
    updateSettings({ shoppingListId: DEFAULT_LIST_ID })
    deleteShoppingListMutation.mutate(list.id)
  }

  function openMenu() {
    const createList = () => setEditedList({ id: generateId(), name: '' })
    const shareList = () => shareTextMutation.mutate(formatShoppingList(list.name, sections))
    const isDeletable = list.id !== DEFAULT_LIST_ID
    showMenu({
      title: list.name,
      actions: [
        { label: t('aisle.listTitle'), icon: 'swap-vertical-outline', onPress: () => navigation.navigate('Aisles', { list }) },
        sections.some(section => section.aisle) && { label: t('actions.sendAsText'), icon: 'share-outline', onPress: shareList },
        lists.length < MAX_LIST_COUNT && { label: t('list.new'), icon: 'add', onPress: createList },
        { label: t('list.rename'), icon: 'create-outline', onPress: () => setEditedList(list) },
        isDeletable && { label: t('list.delete'), icon: 'trash-outline', isDestructive: true, onPress: requestDeletion },
      ],
    })
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('actions.optionsFor', { name: list.name })} onPress={openMenu} />
      {editedList && (
        <NameSheet
          title={t(editedList.name === '' ? 'list.new' : 'list.rename')}
          label={t('name')}
          defaultName={editedList.name}
          otherNames={listOtherNames(lists, editedList.name)}
          onSubmit={name => saveList({ id: editedList.id, name })}
          onClose={() => setEditedList(null)}
        />
      )}
    </>
  )
}
