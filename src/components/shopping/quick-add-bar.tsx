import type { TextInput as NativeTextInput } from 'react-native'
import type { TypedItems } from '@/services/shopping/add-items'
import { partition } from 'es-toolkit/array/partition'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { FilterChips } from '@/components/ui/filter-chips'
import { Row } from '@/components/ui/layout'
import { QuickAddInput } from '@/components/ui/quick-add-input'
import { MIN_TOUCH_SIZE } from '@/config/tokens'
import { splitItemText } from '@/domain/shopping/item-text'
import { MAX_QUANTITY_LENGTH, OTHER_AISLE_ID } from '@/domain/shopping/shopping-list'
import { useAddTypedItemsMutation, useAislesQuery, useResolvedAisleIdQuery, useShoppingSuggestionsQuery } from '@/hooks/queries/shopping'
import { useQuantityChangeToast } from '@/hooks/shopping/use-quantity-change-toast'
import { useFontScale } from '@/hooks/use-font-scale'

const MAX_TEXT_LENGTH = 5000
const EMPTY_INPUT: Omit<TypedItems, 'listId'> = { text: '', quantity: '', aisleId: null }

const styles = StyleSheet.create({
  text: { minHeight: MIN_TOUCH_SIZE, maxHeight: 132, paddingVertical: 10 },
  flexible: { flex: 1 },
  quantity: { width: 76 },
  fullWidth: { width: '100%' },
})

/** The aisle that `text` resolves to comes first, so that it is visible without scrolling. */
function AisleChips({ listId, text, aisleId, onChange }: Omit<TypedItems, 'quantity'> & { onChange: (aisleId: string) => void }) {
  const { data: aisles = [] } = useAislesQuery(listId)
  const { data: resolvedAisleId = OTHER_AISLE_ID } = useResolvedAisleIdQuery(listId, text)
  const options = partition(aisles, aisle => aisle.id === resolvedAisleId)
    .flat()
    .map(aisle => ({ value: aisle.id, label: aisle.name }))
  return <FilterChips options={options} value={aisleId ?? resolvedAisleId} onChange={onChange} />
}

/** Adds one or several items without closing the keyboard. While one name is typed, it offers past items and the aisles. */
export function QuickAddBar({ listId }: { listId: string }) {
  const { t } = useTranslation('shopping')
  const addTypedItemsMutation = useAddTypedItemsMutation()
  const showQuantityChanges = useQuantityChangeToast()
  const { isLargeText } = useFontScale()
  const textInputRef = useRef<NativeTextInput>(null)
  const [input, setInput] = useState(EMPTY_INPUT)
  const typedText = input.text.trim()
  const itemCount = splitItemText(typedText).length
  const { data: suggestions = [] } = useShoppingSuggestionsQuery({ listId, searchText: typedText })

  function changeText(text: string) {
    // A chosen aisle belongs to one item.
    setInput({ ...input, text, aisleId: splitItemText(text).length === 1 ? input.aisleId : null })
  }

  function addItems(text: string) {
    setInput(EMPTY_INPUT)
    addTypedItemsMutation.mutate({ ...input, listId, text, quantity: input.quantity.trim() }, {
      onSuccess: showQuantityChanges,
      onError: () => setInput(input),
    })
  }

  function submitText() {
    textInputRef.current?.focus()
    if (itemCount > 0)
      addItems(typedText)
  }

  return (
    <>
      <Row isWrapping>
        <QuickAddInput
          ref={textInputRef}
          label={t('addItem')}
          placeholder={t('addItem')}
          value={input.text}
          maxLength={MAX_TEXT_LENGTH}
          // A single-line input turns pasted line breaks into spaces.
          multiline
          style={[styles.text, isLargeText ? styles.fullWidth : styles.flexible]}
          onChangeText={changeText}
          onSubmitEditing={submitText}
        />
        <QuickAddInput
          label={t('quantity')}
          placeholder={t('quantityShort')}
          value={input.quantity}
          maxLength={MAX_QUANTITY_LENGTH}
          autoCapitalize="none"
          style={isLargeText ? styles.flexible : styles.quantity}
          onChangeText={quantity => setInput({ ...input, quantity })}
          onSubmitEditing={submitText}
        />
        <IconButton icon="add" label={t('actions.add')} isFilled onPress={submitText} />
      </Row>
      <ChipGroup isScrollable>
        {suggestions.map(({ id, name }) => (
          <Chip key={id} icon="add" label={name} accessibilityLabel={t('addNamed', { name })} onPress={() => addItems(name)} />
        ))}
      </ChipGroup>
      {itemCount === 1 && <AisleChips {...input} listId={listId} onChange={aisleId => setInput({ ...input, aisleId })} />}
    </>
  )
}
