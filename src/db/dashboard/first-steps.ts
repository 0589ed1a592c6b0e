import type { SqlExecutor } from '@/db/database'
import type { FirstStep } from '@/domain/dashboard/layout'

/** The steps whose records exist. */
export async function listDoneFirstSteps(executor: SqlExecutor): Promise<FirstStep[]> {
  const rows = await executor.listRows<{ step: FirstStep }>(
    `SELECT 'plan' AS step WHERE EXISTS (SELECT 1 FROM routines)
     UNION ALL SELECT 'habit' WHERE EXISTS (SELECT 1 FROM habits)
     UNION ALL SELECT 'challenge' WHERE EXISTS (SELECT 1 FROM focus_challenge)`,
  )
  return rows.map(row => row.step)
}
