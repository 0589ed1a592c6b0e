import type { ShoppingItem } from '@/domain/shopping/shopping-list'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { SelectField } from '@/components/form/choice-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { TextField } from '@/components/form/text-field'
import { listOtherNames } from '@/domain/names'
import { MAX_QUANTITY_LENGTH } from '@/domain/shopping/shopping-list'
import { useAislesQuery, useDeleteShoppingItemMutation, useUpdateShoppingItemMutation } from '@/hooks/queries/shopping'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFieldSchemas } from '@/hooks/use-field-schemas'

interface ShoppingItemSheetProps {
  item: ShoppingItem
  listedItems: readonly ShoppingItem[]
  onClose: () => void
}

export function ShoppingItemSheet({ item, listedItems, onClose }: ShoppingItemSheetProps) {
  const { t } = useTranslation('shopping')
  const { confirmDelete } = useConfirmations()
  const { uniqueName, optionalText } = useFieldSchemas()
  const { data: aisles = [] } = useAislesQuery(item.listId)
  const updateShoppingItemMutation = useUpdateShoppingItemMutation()
  const deleteShoppingItemMutation = useDeleteShoppingItemMutation()
  const nameSchema = uniqueName(listOtherNames(listedItems, item.name))
  const form = useForm({
    resolver: zodResolver(z.object({ name: nameSchema, quantity: optionalText(MAX_QUANTITY_LENGTH), aisleId: z.string() })),
    defaultValues: { name: item.name, quantity: item.quantity, aisleId: item.aisleId },
  })

  async function requestDeletion() {
    if (await confirmDelete(item.name, t('deleteItemMessage')))
      deleteShoppingItemMutation.mutate(item.id, { onSuccess: onClose })
  }

  return (
    <FormSheet
      title={t('editItem')}
      form={form}
      onSubmit={values => updateShoppingItemMutation.mutateAsync({ ...item, ...values })}
      onDelete={requestDeletion}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('name')} />
      <TextField control={form.control} name="quantity" label={t('optionalQuantity')} placeholder={t('quantityExample')} />
      <SelectField
        control={form.control}
        name="aisleId"
        label={t('aisle.label')}
        options={aisles.map(aisle => ({ value: aisle.id, label: aisle.name }))}
      />
    </FormSheet>
  )
}
