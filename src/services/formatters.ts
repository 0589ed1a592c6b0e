import type { ServiceContext } from './dependencies'
import type { FormatterOptions, Formatters } from '@/domain/formatters'
import { memoize } from 'es-toolkit/function/memoize'
import { createFormatters } from '@/domain/formatters'
import { i18n } from '@/lib/i18n'

// Creating an `Intl` formatter is slow on Hermes.
const getCachedFormatters = memoize(
  (options: FormatterOptions) => createFormatters(options, i18n.t),
  { getCacheKey: options => Object.values(options).join() },
)

/** Returns the same object for as long as the locale and the units are unchanged. */
export function getFormatters({ deviceLocale, settingsStore }: ServiceContext): Formatters {
  const { languageTag, uses24HourClock } = deviceLocale
  const { weightUnit, distanceUnit } = settingsStore.getState()
  return getCachedFormatters({ languageTag, uses24HourClock, weightUnit, distanceUnit })
}
