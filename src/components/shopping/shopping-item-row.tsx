import type { ShoppingItem } from '@/domain/shopping/shopping-list'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { CheckRow } from '@/components/ui/check-row'
import { Column, Row } from '@/components/ui/layout'

interface ShoppingItemRowProps {
  item: ShoppingItem
  onToggle: (toggledItem: ShoppingItem) => void
  onEdit?: () => void
}

export function ShoppingItemRow({ item, onToggle, onEdit }: ShoppingItemRowProps) {
  const { t } = useTranslation('shopping')
  return (
    <Row gap="xs">
      <Column isFlexible>
        <CheckRow
          title={item.name}
          detail={item.quantity}
          isChecked={item.state === 'checked'}
          onChange={isChecked => onToggle({ ...item, state: isChecked ? 'checked' : 'unchecked' })}
        />
      </Column>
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
