import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { DateRange, LocalDate } from '@/domain/date'

interface GroupResults {
  id: string
  name: string
  /** Only dates on which the limit was enforced and evaluated are keys. */
  resultByDate: Record<LocalDate, 'passed' | 'failed'>
}

export async function listGroupResults(executor: SqlExecutor, { startDate, endDate }: DateRange): Promise<GroupResults[]> {
  const rows = await executor.listRows<SqlRow<GroupResults>>(
    `SELECT id, name, (
       SELECT json_group_object(date, result) FROM usage_days
       WHERE group_id = app_groups.id AND date BETWEEN ? AND ? AND result IN ('passed', 'failed')
     ) AS resultByDate
     FROM app_groups`,
    [startDate, endDate],
  )
  return rows.map(row => ({ ...row, resultByDate: JSON.parse(row.resultByDate) }))
}
