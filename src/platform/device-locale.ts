import type { Weekday } from '@/domain/date'
import type { MeasurementSystem } from '@/domain/units'

export interface DeviceLocale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string
  decimalSeparator: string
  /** ISO 4217. */
  currencyCode: string
  measurementSystem: MeasurementSystem
  weekStartsOn: Weekday
  uses24HourClock: boolean
}
