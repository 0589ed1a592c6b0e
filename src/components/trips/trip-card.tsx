import type { CurrencyAmount, TripOverview } from '@/domain/trips/trip'
import { compact } from 'es-toolkit/array/compact'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { isFutureTrip } from '@/domain/trips/trip'
import { useCountries } from '@/hooks/trips/use-countries'
import { useTripFormatters } from '@/hooks/trips/use-trip-formatters'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { CountryFlag } from './country-flag'

const MAX_FLAG_COUNT = 4

export function TripCard({ trip }: { trip: TripOverview & { ownBalances: CurrencyAmount[] } }) {
  const { t } = useTranslation('trips')
  const navigation = useAppNavigation()
  const todayDate = useTodayDate()
  const { formatTripDates, formatMoney } = useTripFormatters()
  const datesText = formatTripDates(trip)
  const balanceLines = trip.ownBalances.map(({ amountMinorUnits, currencyCode }) => {
    const amount = formatMoney(Math.abs(amountMinorUnits), currencyCode)
    return amountMinorUnits < 0
      ? { text: t('balances.youOwe', { amount }), color: 'danger' as const }
      : { text: t('balances.youAreOwed', { amount }), color: 'success' as const }
  })
  const balanceTexts = balanceLines.map(line => line.text)
  const countries = useCountries().filter(country => trip.countryCodes.includes(country.code))
  const statusText = [isFutureTrip(trip, todayDate) && t('trip.upcoming'), trip.hasLinkedFriends && t('trip.shared')]
    .filter(Boolean)
    .join(' · ')
  const unresolvedText = trip.unresolvedChangeCount > 0 && t('unresolved.count', { count: trip.unresolvedChangeCount })
  return (
    <Card
      accessibilityLabel={compact([trip.name, statusText, datesText, unresolvedText, ...balanceTexts]).join(', ')}
      onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
    >
      <Row>
        <Column gap="xs" isFlexible>
          {statusText !== '' && <Text variant="caption" color="accent">{statusText}</Text>}
          <Text variant="subheading">{trip.name}</Text>
          {datesText !== undefined && <Text variant="small" color="textSecondary">{datesText}</Text>}
          {balanceLines.map(({ text, color }) => <Text key={text} variant="smallBold" color={color}>{text}</Text>)}
          {unresolvedText && <Text variant="smallBold" color="danger">{unresolvedText}</Text>}
          {countries.length > 0 && (
            <Row>
              <Row gap="xs">
                {countries.slice(0, MAX_FLAG_COUNT).map(({ code }) => <CountryFlag key={code} code={code} width={21} />)}
              </Row>
              <Text variant="small" numberOfLines={1} isFlexible>{countries.map(country => country.name).join(', ')}</Text>
            </Row>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Card>
  )
}
