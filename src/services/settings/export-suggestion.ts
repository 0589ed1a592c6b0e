import type { ServiceContext } from '@/services/dependencies'
import { hasPersonalRecords } from '@/db/settings/table-rows'

/** Starts the interval after which Home suggests an export, once there is a record to lose. */
export async function startExportSuggestionInterval({ database, settingsStore, clock }: ServiceContext) {
  if (settingsStore.getState().exportSuggestionResetAt === null && await hasPersonalRecords(database))
    settingsStore.setState({ exportSuggestionResetAt: clock.getNow() })
}
