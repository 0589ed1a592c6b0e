import { GYM_MIGRATION } from './001-gym'

/** `PRAGMA user_version` is the number of entries that a database has applied. */
export const MIGRATIONS: readonly string[] = [
  GYM_MIGRATION,
]
