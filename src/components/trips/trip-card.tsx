import type { TripOverview } from '@/domain/trips/trip'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { getFlagEmoji } from '@/domain/trips/countries'
import { isFutureTrip } from '@/domain/trips/trip'
import { useCountries } from '@/hooks/trips/use-countries'
import { useTripFormatters } from '@/hooks/trips/use-trip-formatters'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'

export function TripCard({ trip }: { trip: TripOverview }) {
  const { t } = useTranslation('trips')
  const navigation = useAppNavigation()
  const todayDate = useTodayDate()
  const datesText = useTripFormatters().formatTripDates(trip)
  const countriesText = useCountries()
    .filter(country => trip.countryCodes.includes(country.code))
    .map(country => `${getFlagEmoji(country.code)}\u00A0${country.name}`)
    .join('  ')
  const statusText = [isFutureTrip(trip, todayDate) && t('trip.upcoming'), trip.isShared && t('trip.shared')]
    .filter(Boolean)
    .join(' · ')
  return (
    <Card
      accessibilityLabel={[trip.name, statusText, datesText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
    >
      <Row>
        <Column gap="xs" isFlexible>
          {statusText !== '' && <Text variant="caption" color="accent">{statusText}</Text>}
          <Text variant="subheading">{trip.name}</Text>
          {datesText !== undefined && <Text variant="small" color="textSecondary">{datesText}</Text>}
          {countriesText !== '' && <Text variant="small" numberOfLines={2}>{countriesText}</Text>}
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Card>
  )
}
