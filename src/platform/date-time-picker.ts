import type { Theme } from '@/config/tokens'

export interface DateTimePickerProps {
  mode: 'date' | 'time'
  /** A result of `toUtcWallTime`, because Hermes and the native picker can disagree about a local offset. */
  value: number
  /** `value` formatted for display, for platforms whose picker is a dialog behind a button. */
  valueText: string
  label: string
  maxValue?: number
  theme: Theme
  onChange: (value: number) => void
}
