import type { SqlExecutor } from '@/db/database'
import type { LocalDate } from '@/domain/date'

export interface VisitedCountries {
  /** From the trips that have started or have no dates. */
  tripCodes: string[]
  /** Chosen without a trip. */
  markedCodes: string[]
}

export async function getVisitedCountries(executor: SqlExecutor, todayDate: LocalDate): Promise<VisitedCountries> {
  const row = await executor.getRow<{ tripCodes: string, markedCodes: string }>(
    `SELECT json_group_array(DISTINCT value) AS tripCodes, (SELECT json_group_array(code) FROM marked_countries) AS markedCodes
     FROM trips, json_each(country_codes) WHERE coalesce(start_date, end_date, '') <= ?`,
    [todayDate],
  )
  return { tripCodes: JSON.parse(row.tripCodes), markedCodes: JSON.parse(row.markedCodes) }
}

export async function updateCountryMark(executor: SqlExecutor, { code, isMarked }: { code: string, isMarked: boolean }) {
  await executor.runStatement(
    isMarked ? 'INSERT OR IGNORE INTO marked_countries VALUES (?)' : 'DELETE FROM marked_countries WHERE code = ?',
    [code],
  )
}
