import { Switch } from 'react-native'
import { useTheme } from '@/hooks/use-theme'
import { ListRow } from './list-row'
import { StackingRow } from './stacking-row'
import { Touchable } from './touchable'

interface SwitchRowProps {
  label: string
  description?: string
  value: boolean
  onChange: (value: boolean) => void
}

/** The system's switch is smaller than a touch target, so its label toggles it too. Screen readers use the switch. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme()
  const control = (
    <Switch
      aria-label={label}
      value={value}
      thumbColor="white"
      trackColor={{ true: colors.success, false: colors.outline }}
      style={{ alignSelf: 'center' }}
      onValueChange={onChange}
    />
  )
  return (
    <StackingRow gap="md" justify="flex-end" trailing={control}>
      <Touchable accessible={false} focusable={false} role="none" onPress={() => onChange(!value)}>
        <ListRow title={label} subtitle={description} />
      </Touchable>
    </StackingRow>
  )
}
