import type { Option } from './option'
import { StyleSheet, View } from 'react-native'
import { Icon } from './icon'
import { Sheet } from './sheet'
import { Text } from './text'
import { Touchable } from './touchable'

interface OptionSheetProps<Value> {
  title: string
  options: readonly Option<Value>[]
  value: Value | null
  onSelect: (value: Value) => void
  onClose: () => void
}

const styles = StyleSheet.create({
  option: { minHeight: 48, flexDirection: 'row', alignItems: 'center' },
})

/** Picks one of a short list of options, and closes. */
export function OptionSheet<Value>({ title, options, value, onSelect, onClose }: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>) {
    onClose()
    onSelect(option.value)
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map(option => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            aria-label={option.label}
            style={styles.option}
            onPress={() => selectOption(option)}
          >
            <Text isFlexible>{option.label}</Text>
            {option.value === value && <Icon name="checkmark" color="accent" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  )
}
