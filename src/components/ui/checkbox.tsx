import { StyleSheet, View } from 'react-native'
import { MIN_TOUCH_SIZE, RADIUS } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { playHaptic } from '@/lib/haptics'
import { Pulse } from './feedback'
import { Icon } from './icon'
import { Touchable } from './touchable'

const styles = StyleSheet.create({
  touchArea: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  box: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.sm },
})

/** The box alone, for a row that is itself the checkbox. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme()
  const stateStyle = isChecked ? { backgroundColor: colors.success } : { borderWidth: 2, borderColor: colors.outline }
  return (
    <Pulse isActive={isChecked}>
      <View style={[styles.box, stateStyle]}>
        {isChecked && <Icon name="checkmark" size={20} color="textInverse" />}
      </View>
    </Pulse>
  )
}

interface CheckboxProps {
  label: string
  isChecked: boolean
  onChange: (isChecked: boolean) => void
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  function handlePress() {
    playHaptic()
    onChange(!isChecked)
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.touchArea}
      onPress={handlePress}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  )
}
