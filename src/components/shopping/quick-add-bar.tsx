import type { TextInput as NativeTextInput } from 'react-native'
import type { ShoppingItemInput } from '@/services/shopping/shopping-list'
import { partition } from 'es-toolkit/array/partition'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { FilterChips } from '@/components/ui/filter-chips'
import { Row } from '@/components/ui/layout'
import { QuickAddInput } from '@/components/ui/quick-add-input'
import { Toolbar } from '@/components/ui/toolbar'
import { MAX_NAME_LENGTH } from '@/config/limits'
import { MAX_QUANTITY_LENGTH, OTHER_AISLE_ID } from '@/domain/shopping/shopping-list'
import { useAddShoppingItemMutation, useAislesQuery, useResolvedAisleIdQuery, useShoppingSuggestionsQuery } from '@/hooks/queries/shopping'
import { useFontScale } from '@/hooks/use-font-scale'
import { useServices } from '@/hooks/use-services'

const EMPTY_INPUT: ShoppingItemInput = { name: '', quantity: '', aisleId: null }

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  quantity: { width: 76 },
  fullWidth: { width: '100%' },
})

/** The aisle that `name` resolves to comes first, so that it is visible without scrolling. */
function AisleChips({ name, aisleId, onChange }: Omit<ShoppingItemInput, 'quantity'> & { onChange: (aisleId: string) => void }) {
  const { data: aisles = [] } = useAislesQuery()
  const { data: resolvedAisleId = OTHER_AISLE_ID } = useResolvedAisleIdQuery(name)
  const options = partition(aisles, aisle => aisle.id === resolvedAisleId)
    .flat()
    .map(aisle => ({ value: aisle.id, label: aisle.name }))
  return <FilterChips options={options} value={aisleId ?? resolvedAisleId} onChange={onChange} />
}

/** Adds items without closing the keyboard. While a name is typed, it offers past items and the aisles. */
export function QuickAddBar() {
  const { t } = useTranslation('shopping')
  const { generateId } = useServices()
  const addShoppingItemMutation = useAddShoppingItemMutation()
  const { isLargeText } = useFontScale()
  const nameInputRef = useRef<NativeTextInput>(null)
  const [input, setInput] = useState(EMPTY_INPUT)
  const typedName = input.name.trim()
  const { data: suggestions = [] } = useShoppingSuggestionsQuery(typedName)

  function addItem(name: string) {
    setInput(EMPTY_INPUT)
    addShoppingItemMutation.mutate({ ...input, name, quantity: input.quantity.trim(), newId: generateId() }, {
      onError: () => setInput(input),
    })
  }

  function addTypedItem() {
    nameInputRef.current?.focus()
    if (typedName !== '')
      addItem(typedName)
  }

  return (
    <Toolbar>
      <Row isWrapping>
        <QuickAddInput
          ref={nameInputRef}
          label={t('addItem')}
          placeholder={t('addItem')}
          value={input.name}
          maxLength={MAX_NAME_LENGTH}
          style={isLargeText ? styles.fullWidth : styles.flexible}
          onChangeText={name => setInput({ ...input, name })}
          onSubmitEditing={addTypedItem}
        />
        <QuickAddInput
          label={t('quantity')}
          placeholder={t('quantityShort')}
          value={input.quantity}
          maxLength={MAX_QUANTITY_LENGTH}
          autoCapitalize="none"
          style={isLargeText ? styles.flexible : styles.quantity}
          onChangeText={quantity => setInput({ ...input, quantity })}
          onSubmitEditing={addTypedItem}
        />
        <IconButton icon="add" label={t('actions.add')} isFilled onPress={addTypedItem} />
      </Row>
      <ChipGroup isScrollable>
        {suggestions.map(({ id, name }) => (
          <Chip key={id} icon="add" label={name} accessibilityLabel={t('addNamed', { name })} onPress={() => addItem(name)} />
        ))}
      </ChipGroup>
      {typedName !== '' && (
        <AisleChips name={typedName} aisleId={input.aisleId} onChange={aisleId => setInput({ ...input, aisleId })} />
      )}
    </Toolbar>
  )
}
