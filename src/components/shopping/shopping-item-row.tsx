import type { ShoppingItem } from '@/domain/shopping/shopping-list'
import { compact } from 'es-toolkit/array/compact'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { CheckMark } from '@/components/ui/checkbox'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { SPACING } from '@/config/tokens'
import { useUpdateShoppingItemStatesMutation } from '@/hooks/queries/shopping'
import { playHaptic } from '@/lib/haptics'

const styles = StyleSheet.create({
  toggle: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  checkedName: { textDecorationLine: 'line-through' },
  quantity: { maxWidth: '35%' },
})

/** The whole row is the checkbox, so that it is easy to hit in a shop. */
export function ShoppingItemRow({ item, onEdit }: { item: ShoppingItem, onEdit?: () => void }) {
  const { t } = useTranslation('shopping')
  const updateShoppingItemStatesMutation = useUpdateShoppingItemStatesMutation()
  const isChecked = item.state === 'checked'

  function toggleItem() {
    playHaptic()
    updateShoppingItemStatesMutation.mutate({ itemIds: [item.id], state: isChecked ? 'unchecked' : 'checked' })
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
        <Text color={isChecked ? 'textSecondary' : 'text'} isFlexible style={isChecked && styles.checkedName}>{item.name}</Text>
        <Text variant="smallBold" color="textSecondary" style={styles.quantity}>{item.quantity}</Text>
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
