import type { SqlExecutor } from '@/db/database'
import type { LocalDate } from '@/domain/date'
import type { DailyValue, Measurement, MeasurementKind } from '@/domain/measurements/measurement'
import { listPageRows } from '@/db/paging'
import { deleteRow, upsertRows } from '@/db/rows'

const SELECT_MEASUREMENTS = 'SELECT id, kind, date, value FROM measurements'

export function findLatestMeasurement(executor: SqlExecutor, kind: MeasurementKind) {
  return executor.findRow<Measurement>(`${SELECT_MEASUREMENTS} WHERE kind = ? ORDER BY date DESC, rowid DESC LIMIT 1`, [kind])
}

/** Newest first. */
export function listMeasurementPage(executor: SqlExecutor, kind: MeasurementKind, lastRow: Measurement | null) {
  return listPageRows<Measurement>(executor, {
    tableName: 'measurements',
    selectSql: SELECT_MEASUREMENTS,
    conditions: [{ sql: 'kind = ?', params: [kind] }],
    sortColumns: ['date'],
    direction: 'DESC',
    lastRow,
  })
}

/** The mean of each date from `startDate` onwards, oldest first. */
export function listDailyValues(executor: SqlExecutor, kind: MeasurementKind, startDate: LocalDate) {
  return executor.listRows<DailyValue>(
    'SELECT date, avg(value) AS value FROM measurements WHERE kind = ? AND date >= ? GROUP BY date ORDER BY date',
    [kind, startDate],
  )
}

export function upsertMeasurements(executor: SqlExecutor, measurements: readonly Measurement[]) {
  return upsertRows(executor, 'measurements', measurements)
}

export function deleteMeasurement(executor: SqlExecutor, measurementId: string) {
  return deleteRow(executor, 'measurements', measurementId)
}
