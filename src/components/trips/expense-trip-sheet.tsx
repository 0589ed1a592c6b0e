import type { RouteTarget } from '@/config/routes'
import { sortBy } from 'es-toolkit/array/sortBy'
import { useTranslation } from 'react-i18next'
import { Column } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { QueryState } from '@/components/ui/query-state'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { AREA_LINKS } from '@/config/area-links'
import { isFutureTrip } from '@/domain/trips/trip'
import { useTripsQuery } from '@/hooks/queries/trips'
import { useOpenTarget } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'

/** Asks which of the latest trips a new expense belongs to. A trip in progress comes first. */
export function ExpenseTripSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['dashboard', 'trips'])
  const openTarget = useOpenTarget()
  const todayDate = useTodayDate()
  const query = useTripsQuery()

  function openEditor(target: RouteTarget) {
    onClose()
    openTarget(target)
  }

  return (
    <Sheet title={t('quickAdd.tripQuestion')} onClose={onClose}>
      <QueryState query={query}>
        {trips => (
          <Column>
            {trips.length === 0 && <Text color="textSecondary">{t('quickAdd.noTrip')}</Text>}
            {sortBy(trips, [trip => isFutureTrip(trip, todayDate) || (trip.endDate ?? '') < todayDate]).map(({ id, name }) => (
              <ListRow
                key={id}
                icon={AREA_LINKS.trips.icon}
                title={name}
                onPress={() => openEditor({ name: 'ExpenseEditor', params: { tripId: id } })}
              />
            ))}
            <ListRow icon="add" title={t('trips:trip.new')} onPress={() => openEditor({ name: 'TripEditor' })} />
          </Column>
        )}
      </QueryState>
    </Sheet>
  )
}
