import type { Weekday } from '@/domain/date'
import type { DeviceLocale } from '@/platform/device-locale'
import { getCalendars, getLocales } from 'expo-localization'

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales()
  const [calendar] = getCalendars()
  return {
    languageTag: locale.languageTag,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    currencyCode: locale.currencyCode ?? 'USD',
    measurementSystem: locale.measurementSystem ?? 'metric',
    // expo-localization numbers weekdays from 1 (Sunday).
    weekStartsOn: ((calendar.firstWeekday ?? 2) - 1) % 7 as Weekday,
    uses24HourClock: calendar.uses24hourClock ?? true,
  }
}
