import type { TextInput as NativeTextInput } from 'react-native'
import type { ShoppingItemInput } from '@/services/shopping/shopping-list'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { FilterChips } from '@/components/ui/filter-chips'
import { Row } from '@/components/ui/layout'
import { TextInput } from '@/components/ui/text-input'
import { Toolbar } from '@/components/ui/toolbar'
import { MAX_NAME_LENGTH } from '@/config/limits'
import { MAX_QUANTITY_LENGTH } from '@/domain/shopping/shopping-list'
import { normalizeText } from '@/domain/text'
import { useAislesQuery, useShoppingMutation, useShoppingSuggestionsQuery } from '@/hooks/queries/shopping'
import { useServices } from '@/hooks/use-services'
import { addShoppingItem } from '@/services/shopping/shopping-list'

const EMPTY_INPUT: ShoppingItemInput = { name: '', quantity: '', aisleId: null }

const styles = StyleSheet.create({
  name: { flex: 1 },
  quantity: { width: 76 },
})

/** Adds items without closing the keyboard. While a name is typed, it offers past items and the aisles. */
export function QuickAddBar() {
  const { t } = useTranslation('shopping')
  const { generateId } = useServices()
  const addition = useShoppingMutation(addShoppingItem)
  const nameInputRef = useRef<NativeTextInput>(null)
  const [input, setInput] = useState(EMPTY_INPUT)
  const typedName = input.name.trim()
  const { data: aisles = [] } = useAislesQuery()
  const { data: suggestions = [] } = useShoppingSuggestionsQuery(typedName)
  const rememberedAisleId = suggestions.find(item => normalizeText(item.name) === normalizeText(typedName))?.aisleId

  function addItem(name: string) {
    setInput(EMPTY_INPUT)
    addition.mutate({ ...input, name, quantity: input.quantity.trim(), newId: generateId() }, { onError: () => setInput(input) })
  }

  function addTypedItem() {
    nameInputRef.current?.focus()
    if (typedName !== '')
      addItem(typedName)
  }

  return (
    <Toolbar>
      <Row>
        <TextInput
          ref={nameInputRef}
          label={t('addItem')}
          placeholder={t('addItem')}
          value={input.name}
          maxLength={MAX_NAME_LENGTH}
          submitBehavior="submit"
          style={styles.name}
          onChangeText={name => setInput({ ...input, name })}
          onSubmitEditing={addTypedItem}
        />
        <TextInput
          label={t('quantity')}
          placeholder={t('quantityShort')}
          value={input.quantity}
          maxLength={MAX_QUANTITY_LENGTH}
          autoCapitalize="none"
          submitBehavior="submit"
          style={styles.quantity}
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
        <FilterChips
          options={aisles.map(aisle => ({ value: aisle.id, label: aisle.name }))}
          value={input.aisleId ?? rememberedAisleId ?? null}
          onChange={aisleId => setInput({ ...input, aisleId })}
        />
      )}
    </Toolbar>
  )
}
