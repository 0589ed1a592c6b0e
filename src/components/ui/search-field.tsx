import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { MAX_NAME_LENGTH } from '@/config/limits'
import { RADIUS, SPACING } from '@/config/tokens'
import { useFontScale } from '@/hooks/use-font-scale'
import { useTheme } from '@/hooks/use-theme'
import { IconButton } from './button'
import { Icon } from './icon'
import { Row } from './layout'
import { TextInput } from './text-input'

interface SearchFieldProps {
  label: string
  value: string
  autoFocus?: boolean
  onChange: (value: string) => void
}

const styles = StyleSheet.create({
  field: { gap: 0, paddingLeft: SPACING.md, borderRadius: RADIUS.md },
  input: { flex: 1, paddingHorizontal: SPACING.sm },
})

export function SearchField({ label, value, autoFocus, onChange }: SearchFieldProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { isLargeText } = useFontScale()
  // In a sheet, `value` arrives one commit late through the portal, and the native input would revert the keystroke.
  const [pendingEdit, setPendingEdit] = useState<{ previousValue: string, text: string } | null>(null)
  if (pendingEdit && pendingEdit.previousValue !== value)
    setPendingEdit(null)

  function handleChangeText(text: string) {
    setPendingEdit({ previousValue: value, text })
    onChange(text)
  }

  return (
    <Row style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        label={label}
        placeholder={isLargeText ? t('actions.search') : label}
        value={pendingEdit?.text ?? value}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        onChangeText={handleChangeText}
      />
      {value !== '' && <IconButton icon="close-circle" label={t('actions.clearSearch')} onPress={() => onChange('')} />}
    </Row>
  )
}
