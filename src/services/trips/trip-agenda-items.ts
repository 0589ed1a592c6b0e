import type { SqlExecutor } from '@/db/database'
import type { AgendaItem } from '@/domain/agenda/agenda-item'
import type { DateRange } from '@/domain/date'
import { listTripsInRange } from '@/db/trips/trips'
import { listDates } from '@/domain/date'
/** An all-day item for each date of a trip within `dateRange`. */
export async function loadTripItems(executor: SqlExecutor, dateRange: DateRange): Promise<AgendaItem[]> {
  const trips = await listTripsInRange(executor, dateRange)
  return trips.flatMap(({ id: tripId, name, startDate, endDate }) => listDates(dateRange)
    .filter(date => date >= startDate && date <= endDate)
    .map((date): AgendaItem => ({
      id: `${tripId}:${date}`,
      kind: 'trip',
      date,
      time: null,
      title: name,
      detail: '',
      color: 'orange',
      target: { name: 'Trip', params: { tripId } },
    })))
}
