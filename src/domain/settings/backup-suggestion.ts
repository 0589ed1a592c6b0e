import type { Settings } from './settings'
import { MS_PER_HOUR } from '@/domain/date'

export const MAX_AUTOMATIC_BACKUP_COUNT = 5
const OFFER_DELAY_MS = 7 * 24 * MS_PER_HOUR
const REMINDER_INTERVAL_MS = 30 * 24 * MS_PER_HOUR

/** What Home suggests while automatic backups are off. */
export function findBackupSuggestion(settings: Settings, now: number): 'offer' | 'reminder' | null {
  const { lastExportAt, exportSuggestionResetAt, hasImportedData, isAutomaticBackupOfferDismissed } = settings
  const resetAt = exportSuggestionResetAt ?? now
  if (now - Math.max(lastExportAt ?? 0, resetAt) >= REMINDER_INTERVAL_MS)
    return 'reminder'
  return !isAutomaticBackupOfferDismissed && (hasImportedData || now - resetAt >= OFFER_DELAY_MS) ? 'offer' : null
}
