import type { ServiceContext } from '@/services/dependencies'
import { hasPersonalRecords } from '@/db/settings/table-rows'
/** Starts the interval after which Home suggests a backup, once there is a record to lose. Corrects times in the future. */
export async function syncBackupReminder({ database, settingsStore, clock }: ServiceContext) {
  if (settingsStore.getState().exportSuggestionResetAt === null && await hasPersonalRecords(database))
    settingsStore.setState({ exportSuggestionResetAt: clock.getNow() })
  for (const key of ['lastExportAt', 'exportSuggestionResetAt'] as const) {
    if ((settingsStore.getState()[key] ?? 0) > clock.getNow())
      settingsStore.setState({ [key]: clock.getNow() })
  }
}
