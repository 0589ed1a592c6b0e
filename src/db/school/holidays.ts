import type { SqlExecutor } from '@/db/database'
import type { Holiday } from '@/domain/school/term'
import { listPageRows } from '@/db/paging'
import { deleteRow, upsertRows } from '@/db/rows'

/** Latest first. */
export function listHolidayPage(executor: SqlExecutor, lastHoliday: Holiday | null) {
  return listPageRows<Holiday>(executor, {
    tableName: 'holidays',
    selectSql: 'SELECT id, name, start_date AS startDate, end_date AS endDate FROM holidays',
    sortColumns: ['end_date'],
    direction: 'DESC',
    lastRow: lastHoliday,
  })
}

export function upsertHolidays(executor: SqlExecutor, holidays: readonly Holiday[]) {
  return upsertRows(executor, 'holidays', holidays)
}

export function deleteHoliday(executor: SqlExecutor, holidayId: string) {
  return deleteRow(executor, 'holidays', holidayId)
}
