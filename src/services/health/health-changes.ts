import type { SqlExecutor } from '@/db/database'
import type { ServiceContext } from '@/services/dependencies'
import { deleteHealthValues, updateHealthRecordOutdated } from '@/db/health/health-records'

/** Call in the transaction that deletes a workout or changes its times, after which its health values no longer apply. */
export async function invalidateHealthRecord({ clock }: ServiceContext, transaction: SqlExecutor, workoutId: string) {
  await deleteHealthValues(transaction, workoutId)
  await updateHealthRecordOutdated(transaction, workoutId, clock.getNow())
}
