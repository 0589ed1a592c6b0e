import { MAX_NAME_LENGTH } from '@contracts/fields'
import { useTranslation } from 'react-i18next'
import { IconButton } from './button'
import { Column, Row } from './layout'
import { QuickAddInput } from './quick-add-input'

interface QuickAddRowProps {
  label: string
  value: string
  onChangeText: (text: string) => void
  onSubmit: () => void
}

/** A field for the next item of a checklist, with its Add button. */
export function QuickAddRow({ label, value, onChangeText, onSubmit }: QuickAddRowProps) {
  const { t } = useTranslation()
  return (
    <Row>
      <Column isFlexible>
        <QuickAddInput
          label={label}
          placeholder={label}
          value={value}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
        />
      </Column>
      <IconButton icon="add" label={t('actions.add')} isFilled isDisabled={value.trim() === ''} onPress={onSubmit} />
    </Row>
  )
}
