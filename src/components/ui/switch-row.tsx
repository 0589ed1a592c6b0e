import { Switch } from 'react-native'
import { useTheme } from '@/hooks/use-theme'
import { ListRow } from './list-row'

interface SwitchRowProps {
  label: string
  description?: string
  value: boolean
  onChange: (value: boolean) => void
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme()
  const control = (
    <Switch
      aria-label={label}
      value={value}
      thumbColor="white"
      trackColor={{ true: colors.success, false: colors.outline }}
      onValueChange={onChange}
    />
  )
  return <ListRow title={label} subtitle={description} trailing={control} />
}
