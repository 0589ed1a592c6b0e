import type { Option } from './option'
import { Chip, ChipGroup } from './chip'

interface FilterChipsProps<Value> {
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A scrolling line of chips, of which one is selected. */
export function FilterChips<Value>({ options, value, onChange }: FilterChipsProps<Value>) {
  return (
    <ChipGroup isScrollable>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  )
}
