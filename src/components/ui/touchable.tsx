import type { GestureResponderEvent, PressableProps, StyleProp, ViewStyle } from 'react-native'
import { Pressable, StyleSheet } from 'react-native'
import { useTapGuard } from '@/hooks/use-tap-guard'

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Counts every tap of a rapid series, as a stepper does. */
  isRepeatable?: boolean
  style?: StyleProp<ViewStyle>
  onPress?: () => void
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
})

/** A `Pressable` with the button role and visible pressed and disabled states. A double tap counts as one tap. */
export function Touchable({ isRepeatable, style, disabled, onPress, ...pressableProps }: TouchableProps) {
  const acceptTap = useTapGuard(isRepeatable)

  function handlePress(event: GestureResponderEvent) {
    if (acceptTap(event))
      onPress?.()
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      onPress={handlePress}
      {...pressableProps}
    />
  )
}
