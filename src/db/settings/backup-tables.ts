import { AGENDA_BACKUP } from '@/db/agenda/backup-tables'
import { ALBUMS_BACKUP } from '@/db/albums/backup-tables'
import { ACCOUNT_TABLE_NAMES } from '@/db/auth/account'
import { CARDIO_BACKUP } from '@/db/cardio/backup-tables'
import { FOCUS_BACKUP } from '@/db/focus/backup-tables'
import { GOALS_BACKUP } from '@/db/goals/backup-tables'
import { GYM_BACKUP } from '@/db/gym/backup-tables'
import { HABITS_BACKUP } from '@/db/habits/backup-tables'
import { HEALTH_BACKUP } from '@/db/health/backup-tables'
import { IMPORT_BACKUP } from '@/db/import/backup-tables'
import { JOURNAL_BACKUP } from '@/db/journal/backup-tables'
import { MEASUREMENTS_BACKUP } from '@/db/measurements/backup-tables'
import { NOTES_BACKUP } from '@/db/notes/backup-tables'
import { SCHOOL_BACKUP } from '@/db/school/backup-tables'
import { SHOPPING_BACKUP } from '@/db/shopping/backup-tables'
import { STUDY_BACKUP } from '@/db/study/backup-tables'
import { TASKS_BACKUP } from '@/db/tasks/backup-tables'
import { TRIPS_BACKUP } from '@/db/trips/backup-tables'

/** Each after the areas whose tables it refers to. */
export const AREA_BACKUPS = [
  CARDIO_BACKUP,
  GYM_BACKUP,
  MEASUREMENTS_BACKUP,
  HEALTH_BACKUP,
  FOCUS_BACKUP,
  SCHOOL_BACKUP,
  STUDY_BACKUP,
  HABITS_BACKUP,
  GOALS_BACKUP,
  JOURNAL_BACKUP,
  AGENDA_BACKUP,
  TASKS_BACKUP,
  SHOPPING_BACKUP,
  NOTES_BACKUP,
  ALBUMS_BACKUP,
  TRIPS_BACKUP,
  IMPORT_BACKUP,
]

export const BACKUP_TABLES = AREA_BACKUPS.flatMap(area => area.tables)

/** A test fails for a table that is in neither list. */
export const EXCLUDED_TABLE_NAMES = [
  ...AREA_BACKUPS.flatMap(area => area.excludedTableNames ?? []),
  // Meaningful on this phone only.
  ...['watch_receipts', 'pending_restore'],
  // The account's, which the server holds.
  ...ACCOUNT_TABLE_NAMES,
]
