import type { TripDetails } from '@contracts/trips'
import { compact } from 'es-toolkit/array/compact'
import { uniq } from 'es-toolkit/array/uniq'
import { getMoneyFormatter } from '@/domain/trips/money'
import { useFormatters } from '@/hooks/use-formatters'
import { useServices } from '@/hooks/use-services'

export function useTripFormatters() {
  const { formatDate } = useFormatters()
  return {
    formatMoney: getMoneyFormatter(useServices().deviceLocale.languageTag),
    /** Returns undefined for a trip without dates. */
    formatTripDates: ({ startDate, endDate }: TripDetails) =>
      uniq(compact([startDate, endDate])).map(date => formatDate(date)).join(' – ') || undefined,
  }
}
