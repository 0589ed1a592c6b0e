import type { Database } from '@/db/database'
import type { CatalogueExercise } from '@/domain/gym/exercise'
import { findCatalogueVersion, upsertCatalogue } from '@/db/gym/exercises'

/** The first 12 hex digits of the SHA-256 of the minified src/assets/exercises.json. A test reports the value. */
export const CATALOGUE_VERSION = '6710d97feebe'

/** Loads the bundled catalogue on first run and after it changes. A normal launch does not evaluate the file. */
export async function syncExerciseCatalogue(database: Database) {
  if (await findCatalogueVersion(database) === CATALOGUE_VERSION)
    return
  const catalogue: CatalogueExercise[] = require('@/assets/exercises.json')
  await database.runTransaction(transaction => upsertCatalogue(transaction, CATALOGUE_VERSION, catalogue))
}
