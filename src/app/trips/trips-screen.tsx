import { useTranslation } from 'react-i18next'
import { TripCard } from '@/components/trips/trip-card'
import { TripInvitations } from '@/components/trips/trip-invitations'
import { VisitedCountriesCard } from '@/components/trips/visited-countries-card'
import { IconButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { useTripsQuery } from '@/hooks/queries/trips'
import { useAppNavigation } from '@/hooks/use-app-navigation'

export function TripsScreen() {
  const { t } = useTranslation('trips')
  const navigation = useAppNavigation()
  const query = useTripsQuery()
  const newTripAction = { label: t('trip.new'), onPress: () => navigation.navigate('TripEditor') }
  return (
    <Screen title={t('areas.trips')} isScrollable={false} actions={<IconButton icon="add" isFilled {...newTripAction} />}>
      <List
        query={query}
        header={(
          <>
            <TripInvitations />
            <VisitedCountriesCard />
          </>
        )}
        renderItem={trip => <TripCard trip={trip} />}
        emptyState={(
          <EmptyState
            icon="airplane-outline"
            title={t('trip.emptyTitle')}
            message={t('trip.emptyMessage')}
            action={newTripAction}
          />
        )}
      />
    </Screen>
  )
}
