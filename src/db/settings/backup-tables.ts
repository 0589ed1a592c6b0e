import { ACCOUNT_TABLE_NAMES } from '@/db/auth/account'

/** The personal records, each after the tables that it refers to. */
export const BACKUP_TABLES = [
  ...['exercises', 'routines', 'routine_items', 'workout_sessions', 'workout_exercises', 'set_entries', 'workout_photos'],
  ...['cardio_sessions', 'health_records', 'workout_imports'],
  ...['app_groups', 'usage_days', 'focus_challenge'],
  ...['subjects', 'timetable_slots', 'timetable_settings', 'exams', 'exam_prep_items', 'assignments', 'grades'],
  ...['study_sessions', 'habits', 'habit_logs', 'goals', 'journal_entries', 'journal_drafts', 'events'],
  ...['aisles', 'shopping_items', 'notes', 'albums', 'album_photos'],
  ...['marked_countries', 'trips', 'trip_members', 'expenses', 'expense_shares'],
]

/** A test fails for a table that is in neither list. */
export const EXCLUDED_TABLES = [
  // Derived from the catalogue or from other rows.
  ...['exercise_catalogue', 'exercise_words', 'exercise_summaries', 'personal_records', 'habit_checkpoints'],
  // Meaningful on this phone only.
  ...['watch_receipts', 'pending_restore'],
  // The account's, which the server holds.
  ...ACCOUNT_TABLE_NAMES,
]
