import type { ShoppingItem } from '@/domain/shopping/shopping-list'
import { compact } from 'es-toolkit/array/compact'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { CheckMark } from '@/components/ui/checkbox'
import { Row } from '@/components/ui/layout'
import { StackingRow } from '@/components/ui/stacking-row'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { SPACING } from '@/config/tokens'
import { playHaptic } from '@/lib/haptics'

interface ShoppingItemRowProps {
  item: ShoppingItem
  onToggle: (toggledItem: ShoppingItem) => void
  onEdit?: () => void
}

const styles = StyleSheet.create({
  toggle: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  checkedName: { textDecorationLine: 'line-through' },
})

/** The whole row is the checkbox, so that it is easy to hit in a shop. */
export function ShoppingItemRow({ item, onToggle, onEdit }: ShoppingItemRowProps) {
  const { t } = useTranslation('shopping')
  const isChecked = item.state === 'checked'

  function toggleItem() {
    playHaptic()
    onToggle({ ...item, state: isChecked ? 'unchecked' : 'checked' })
  }

  return (
    <Row gap="xs">
      <Touchable
        role="checkbox"
        aria-label={compact([item.name, item.quantity]).join(', ')}
        aria-checked={isChecked}
        style={styles.toggle}
        onPress={toggleItem}
      >
        <CheckMark isChecked={isChecked} />
        <StackingRow
          isFlexible
          trailing={item.quantity !== '' && <Text variant="smallBold" color="textSecondary">{item.quantity}</Text>}
        >
          <Text color={isChecked ? 'textSecondary' : 'text'} style={isChecked && styles.checkedName}>{item.name}</Text>
        </StackingRow>
      </Touchable>
      {onEdit && (
        <IconButton
          icon="ellipsis-horizontal"
          color="textSecondary"
          label={t('editNamed', { name: item.name })}
          onPress={onEdit}
        />
      )}
    </Row>
  )
}
