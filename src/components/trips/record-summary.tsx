import type { Trip } from '@/domain/trips/trip'
import type { TripRecord } from '@/domain/trips/trip-record'
import { compact } from 'es-toolkit/array/compact'
import { useTranslation } from 'react-i18next'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { getMemberName } from '@/domain/trips/trip'
import { isExpense, isMember } from '@/domain/trips/trip-record'
import { useCountries } from '@/hooks/trips/use-countries'
import { useTripFormatters } from '@/hooks/trips/use-trip-formatters'
import { useFormatters } from '@/hooks/use-formatters'

interface RecordSummaryProps {
  trip: Trip
  record: TripRecord
  /** The lines that differ from this version are emphasised. Without it, the first line is. */
  otherVersion?: TripRecord
}

/** Every field of `record`, so that two versions of it can be compared. */
export function RecordSummary({ trip, record, otherVersion }: RecordSummaryProps) {
  const { t } = useTranslation('trips')
  const { formatDate } = useFormatters()
  const { formatMoney, formatTripDates } = useTripFormatters()
  const countries = useCountries()

  function listLines(version: TripRecord): string[] {
    if (version === null)
      return [t('unresolved.deleted')]
    if (isMember(version))
      return [version.isRemoved ? t('members.removed', { name: version.name }) : version.name]
    if (isExpense(version)) {
      const { description, amountMinorUnits, currencyCode, payerId, shares, date } = version
      const shareTexts = shares
        .map(share => `${getMemberName(trip, share.memberId)} ${formatMoney(share.amountMinorUnits, currencyCode)}`)
      return [
        description || t('repayment.title'),
        t('unresolved.payment', { amount: formatMoney(amountMinorUnits, currencyCode), payerName: getMemberName(trip, payerId) }),
        t('unresolved.shares', { shares: shareTexts.sort().join(' · ') }),
        formatDate(date),
        ...version.category === 'other' ? [] : [t(`categories.${version.category}`)],
      ]
    }
    const countryNames = countries.filter(({ code }) => version.countryCodes.includes(code)).map(({ name }) => name)
    return compact([version.name, formatTripDates(version), countryNames.join(', ')])
  }

  const lines = listLines(record)
  const plainLines = otherVersion ? listLines(otherVersion) : lines.slice(1)
  return (
    <Column accessible>
      {lines.map((line, index) => plainLines.includes(line)
        ? <Text key={index} variant="small" color="textSecondary">{line}</Text>
        : <Text key={index} variant="smallBold">{line}</Text>)}
    </Column>
  )
}
