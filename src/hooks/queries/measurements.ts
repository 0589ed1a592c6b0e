import type { LocalDate } from '@/domain/date'
import type { Measurement, MeasurementKind } from '@/domain/measurements/measurement'
import { deleteMeasurement, findLatestMeasurement, listMeasurementPage, upsertMeasurements } from '@/db/measurements/measurements'
import { getTrailingRange } from '@/domain/date'
import { useTodayDate } from '@/hooks/use-clock'
import { rootKeys } from '@/lib/query-keys'
import { loadMeasurementTrend } from '@/services/measurements/measurement-trend'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery } from './base'

const measurementKeys = {
  latest: (kind: MeasurementKind) => [...rootKeys.measurements, 'latest', kind],
  history: (kind: MeasurementKind) => [...rootKeys.measurements, 'history', kind],
  trend: (kind: MeasurementKind, startDate: LocalDate | null) => [...rootKeys.measurements, 'trend', kind, startDate],
}

export function useLatestMeasurementQuery(kind: MeasurementKind) {
  return useDatabaseQuery(measurementKeys.latest(kind), database => findLatestMeasurement(database, kind))
}

export function useMeasurementHistoryQuery(kind: MeasurementKind) {
  return usePagedQuery<Measurement>(
    measurementKeys.history(kind),
    (database, lastRow) => listMeasurementPage(database, kind, lastRow),
  )
}

/** The last `dayCount` days, or all dates when it is null. */
export function useMeasurementTrendQuery(kind: MeasurementKind, dayCount: number | null) {
  const todayDate = useTodayDate()
  const startDate = dayCount === null ? null : getTrailingRange(todayDate, dayCount).startDate
  return useDatabaseQuery(measurementKeys.trend(kind, startDate), database => loadMeasurementTrend(database, kind, startDate))
}

export function useSaveMeasurementsMutation() {
  return useDatabaseMutation(upsertMeasurements, ['measurements'])
}

export function useDeleteMeasurementMutation() {
  return useDatabaseMutation(deleteMeasurement, ['measurements'])
}
