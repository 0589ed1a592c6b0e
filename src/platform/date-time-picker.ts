import type { Theme } from '@/config/tokens'

export interface DateTimePickerProps {
  mode: 'date' | 'time'
  /** Epoch milliseconds. */
  value: number
  /** `value` formatted for display, for platforms whose picker is a dialog behind a button. */
  valueText: string
  label: string
  maxValue?: number
  theme: Theme
  onChange: (value: number) => void
}
