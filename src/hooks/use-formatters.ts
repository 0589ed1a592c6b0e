import type { Formatters } from '@/domain/formatters'
import { getFormatters } from '@/domain/formatters'
import { useServices } from './use-services'
import { useSetting } from './use-settings'

export function useFormatters(): Formatters {
  const { languageTag, uses24HourClock } = useServices().deviceLocale
  const weightUnit = useSetting('weightUnit')
  const distanceUnit = useSetting('distanceUnit')
  return getFormatters({ languageTag, uses24HourClock, weightUnit, distanceUnit })
}
