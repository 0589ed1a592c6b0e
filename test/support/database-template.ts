import type { SqlDriver } from '@/platform/sql-driver'
import { existsSync, writeFileSync } from 'node:fs'
import BetterSqlite from 'better-sqlite3'
import { once } from 'es-toolkit'
import { openDatabase } from '@/db/open-database'
import { syncExerciseCatalogue } from '@/services/gym/exercise-catalogue'
import { createBetterSqliteDriver, openBetterSqliteDriver } from './better-sqlite-driver'

/** The migrations and the catalogue take longer than most tests, so they run once per test file. */
const getTemplateBytes = once(async () => {
  const connection = new BetterSqlite(':memory:')
  await syncExerciseCatalogue(await openDatabase(createBetterSqliteDriver(connection)))
  return connection.serialize()
})

/** Opens an in-memory copy of a newly installed database. */
export async function openTemplateInMemory(): Promise<SqlDriver> {
  return createBetterSqliteDriver(new BetterSqlite(await getTemplateBytes()))
}

/** Opens `filePath`, which starts as a copy of a newly installed database. */
export async function openTemplateFile(filePath: string): Promise<SqlDriver> {
  if (!existsSync(filePath))
    writeFileSync(filePath, await getTemplateBytes())
  return openBetterSqliteDriver(filePath)
}
