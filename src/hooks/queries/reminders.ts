import type { QueryKey } from '@tanstack/react-query'
import type { SqlExecutor } from '@/db/database'
import { showErrorToast } from '@/lib/toast'
import { syncReminders } from '@/services/reminders/sync-reminders'
import { useServiceMutation } from './base'

/**
 * `useDatabaseMutation` for a write that can change a reminder. Reminders are reconciled after the commit without
 * being awaited, so that a slow or failed system call neither delays the screen nor reports the write as failed.
 */
export function useReminderSourceMutation<Result, Params>(
  writeData: (transaction: SqlExecutor, params: Params) => Promise<Result>,
  invalidates: readonly QueryKey[],
) {
  return useServiceMutation(async (context, params: Params) => {
    const result = await context.database.runTransaction(transaction => writeData(transaction, params))
    syncReminders(context).catch(showErrorToast)
    return result
  }, invalidates)
}
