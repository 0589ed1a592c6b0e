import type { MigrationLoader } from '@/db/migrate'
import { GYM_MIGRATION } from './001-gym'
import { CARDIO_MIGRATION } from './002-cardio'
import { HEALTH_MIGRATION } from './003-health'
import { WATCH_MIGRATION } from './004-watch'
import { FOCUS_MIGRATION } from './005-focus'
import { SCHOOL_MIGRATION } from './006-school'
import { STUDY_MIGRATION } from './007-study'
import { HABITS_MIGRATION } from './008-habits'
import { GOALS_MIGRATION } from './009-goals'
import { JOURNAL_MIGRATION } from './010-journal'
import { AGENDA_MIGRATION } from './011-agenda'
import { SHOPPING_MIGRATION } from './012-shopping'
import { NOTES_MIGRATION } from './013-notes'
import { ALBUMS_MIGRATION } from './014-albums'
import { TRIPS_MIGRATION } from './015-trips'
import { SOCIAL_MIGRATION } from './016-social'
import { SETTINGS_MIGRATION } from './017-settings'
import { FOCUS_LIMITS_MIGRATION } from './018-focus-limits'
import { SYNC_MIGRATION } from './019-sync'
import { LISTS_MIGRATION } from './020-lists'
import { PROGRAMMES_MIGRATION } from './021-programmes'
import { TRIP_SPLITS_MIGRATION } from './022-trip-splits'
import { HABIT_HISTORY_MIGRATION } from './023-habit-history'
import { SEMESTER_MIGRATION } from './024-semester'
import { IMPORTS_MIGRATION } from './025-imports'
import { migrateSearchText } from './026-search'
import { ASSIGNMENT_COMPLETION_MIGRATION } from './027-assignment-completion'
import { CHAT_CURSOR_MIGRATION } from './028-chat-cursor'

/** `PRAGMA user_version` is the number of entries that a database has applied. Only a pending one is evaluated. */
export const MIGRATIONS: readonly MigrationLoader[] = [
  () => GYM_MIGRATION,
  () => CARDIO_MIGRATION,
  () => HEALTH_MIGRATION,
  () => WATCH_MIGRATION,
  () => FOCUS_MIGRATION,
  () => SCHOOL_MIGRATION,
  () => STUDY_MIGRATION,
  () => HABITS_MIGRATION,
  () => GOALS_MIGRATION,
  () => JOURNAL_MIGRATION,
  () => AGENDA_MIGRATION,
  () => SHOPPING_MIGRATION,
  () => NOTES_MIGRATION,
  () => ALBUMS_MIGRATION,
  () => TRIPS_MIGRATION,
  () => SOCIAL_MIGRATION,
  () => SETTINGS_MIGRATION,
  () => FOCUS_LIMITS_MIGRATION,
  () => SYNC_MIGRATION,
  () => LISTS_MIGRATION,
  () => PROGRAMMES_MIGRATION,
  () => TRIP_SPLITS_MIGRATION,
  () => HABIT_HISTORY_MIGRATION,
  () => SEMESTER_MIGRATION,
  () => IMPORTS_MIGRATION,
  () => migrateSearchText,
  () => ASSIGNMENT_COMPLETION_MIGRATION,
  () => CHAT_CURSOR_MIGRATION,
]
