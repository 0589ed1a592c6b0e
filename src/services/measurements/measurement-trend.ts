import type { SqlExecutor } from '@/db/database'
import type { LocalDate } from '@/domain/date'
import type { MeasurementKind } from '@/domain/measurements/measurement'
import { listDailyValues } from '@/db/measurements/measurements'
import { getTrailingRange } from '@/domain/date'
import { AVERAGE_DAY_COUNT, computeTrend } from '@/domain/measurements/measurement'

/** The points from `startDate` onwards, or all when it is null. The first averages include the days before `startDate`. */
export async function loadMeasurementTrend(executor: SqlExecutor, kind: MeasurementKind, startDate: LocalDate | null) {
  if (startDate === null)
    return computeTrend(await listDailyValues(executor, kind, ''))
  const dailyValues = await listDailyValues(executor, kind, getTrailingRange(startDate, AVERAGE_DAY_COUNT).startDate)
  return computeTrend(dailyValues).filter(point => point.date >= startDate)
}
