import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import BetterSqlite from 'better-sqlite3'
import { openDatabase } from '@/db/open-database'
import { setLanguage } from '@/lib/i18n'
import { syncExerciseCatalogue } from '@/services/gym/exercise-catalogue'
import { createBetterSqliteDriver } from './better-sqlite-driver'
import { TEMPLATE_PATH } from './database-template'

async function writeDatabaseTemplate() {
  await setLanguage('en')
  const connection = new BetterSqlite(':memory:')
  await syncExerciseCatalogue(await openDatabase(createBetterSqliteDriver(connection)))
  mkdirSync(dirname(TEMPLATE_PATH), { recursive: true })
  writeFileSync(TEMPLATE_PATH, connection.serialize())
}

void writeDatabaseTemplate()
