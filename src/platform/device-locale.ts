import type { Weekday } from '@/domain/date'

export interface DeviceLocale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string
  decimalSeparator: string
  /** ISO 4217. */
  currencyCode: string
  weekStartsOn: Weekday
  uses24HourClock: boolean
}
