import type { Option } from './option'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from './list-row'
import { OptionSheet } from './option-sheet'

interface SelectRowProps<Value> {
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A row that shows the chosen option and opens the others in a sheet. */
export function SelectRow<Value>({ label, options, value, onChange }: SelectRowProps<Value>) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const valueLabel = options.find(option => option.value === value)?.label ?? t('notSet')
  return (
    <>
      <ListRow title={label} value={valueLabel} hasChevron onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
