import type { Transfer } from '@/domain/trips/settlement'
import type { Settlement, Trip } from '@/domain/trips/trip'
import { useTranslation } from 'react-i18next'
import { getMemberName } from '@/domain/trips/trip'
import { useShareTextMutation } from '@/hooks/queries/sharing'
import { useTripFormatters } from './use-trip-formatters'
/** Returns a function that sends the suggested transfers of every currency as text. */
export function useBalanceSharing(trip: Trip) {
  const { t } = useTranslation('trips')
  const { formatMoney } = useTripFormatters()
  const shareTextMutation = useShareTextMutation()

  function formatTransfer({ fromMemberId, toMemberId, amountMinorUnits }: Transfer, currencyCode: string) {
    const names = { fromName: getMemberName(trip, fromMemberId), toName: getMemberName(trip, toMemberId) }
    return `${t('balances.owes', names)}: ${formatMoney(amountMinorUnits, currencyCode)}`
  }

  return (settlements: readonly Settlement[]) => {
    const lines = settlements
      .flatMap(({ transfers, currencyCode }) => transfers.map(transfer => formatTransfer(transfer, currencyCode)))
    shareTextMutation.mutate(`${trip.name}\n${lines.join('\n') || t('balances.settled')}`)
  }
}
