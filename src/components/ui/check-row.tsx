import { compact } from 'es-toolkit/array/compact'
import { StyleSheet } from 'react-native'
import { SPACING } from '@/config/tokens'
import { playHaptic } from '@/lib/haptics'
import { CheckMark } from './checkbox'
import { StackingRow } from './stacking-row'
import { Text } from './text'
import { Touchable } from './touchable'

interface CheckRowProps {
  title: string
  /** Shown at the end of the row, and read after the title. */
  detail?: string
  isChecked: boolean
  /** A check selects the row rather than completes it, so its title is not struck through. */
  isSelection?: boolean
  onChange: (isChecked: boolean) => void
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  doneTitle: { textDecorationLine: 'line-through' },
})

/** A row that is a checkbox as a whole, so that it is easy to hit. */
export function CheckRow({ title, detail = '', isChecked, isSelection = false, onChange }: CheckRowProps) {
  const isDone = isChecked && !isSelection

  function handlePress() {
    playHaptic()
    onChange(!isChecked)
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={compact([title, detail]).join(', ')}
      aria-checked={isChecked}
      style={styles.row}
      onPress={handlePress}
    >
      <CheckMark isChecked={isChecked} />
      <StackingRow isFlexible trailing={detail !== '' && <Text variant="smallBold" color="textSecondary">{detail}</Text>}>
        <Text color={isDone ? 'textSecondary' : 'text'} style={isDone && styles.doneTitle}>{title}</Text>
      </StackingRow>
    </Touchable>
  )
}
