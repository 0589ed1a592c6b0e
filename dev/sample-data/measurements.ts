import type { Measurement } from '@/domain/measurements/measurement'
import type { ServiceContext } from '@/services/dependencies'
import { round } from 'es-toolkit/math/round'
import { upsertMeasurements } from '@/db/measurements/measurements'
import { addDaysToDate, getTrailingRange, listDates } from '@/domain/date'
import { getTodayDate } from '@/services/calendar'
import { createRandom } from './random'

export async function loadMeasurementsSamples(context: ServiceContext) {
  const { database, generateId } = context
  const random = createRandom(1)
  const dates = listDates(getTrailingRange(addDaysToDate(getTodayDate(context), -1), 60))
  await upsertMeasurements(database, dates.map((date, dayIndex): Measurement => (
    { id: generateId(), kind: 'weight', date, value: round(78 - dayIndex * 0.04 + random.getInteger(-4, 4) / 10, 1) }
  )))
  await upsertMeasurements(database, dates.filter((_, dayIndex) => dayIndex % 14 === 0).flatMap((date, index): Measurement[] => [
    { id: generateId(), kind: 'waist', date, value: 86 - index * 0.5 },
    { id: generateId(), kind: 'bodyFat', date, value: 19 - index * 0.5 },
  ]))
}
