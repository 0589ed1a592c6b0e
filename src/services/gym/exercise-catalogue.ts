import type { Database } from '@/db/database'
import type { CatalogueExercise, ExerciseTranslation } from '@/domain/gym/exercise'
import { zip } from 'es-toolkit/array/zip'
import { findCatalogueVersion, upsertCatalogue } from '@/db/gym/exercises'
import { i18n } from '@/lib/i18n'

/** The first 12 hex digits of the SHA-256 of the two minified catalogue files. A test reports the value. */
export const CATALOGUE_VERSION = '771ac71162c4'

/** The other language's names become aliases, so that search and import match both. */
function loadCatalogue(language: string | undefined): CatalogueExercise[] {
  const translations: ExerciseTranslation[] = require('@/assets/exercises-es.json')
  const exercises: CatalogueExercise[] = require('@/assets/exercises.json')
  return zip(exercises, translations).map(([english, spanish]) => {
    const [shown, other] = language === 'es' ? [spanish, english] : [english, spanish]
    return { ...english, ...shown, aliases: [...shown.aliases, other.name, ...other.aliases] }
  })
}

/**
 * Stores the bundled catalogue in the app's language, on first run and after either has changed.
 * A normal launch evaluates neither file.
 */
export async function syncExerciseCatalogue(database: Database) {
  const version = `${CATALOGUE_VERSION}-${i18n.resolvedLanguage}`
  if (await findCatalogueVersion(database) === version)
    return
  const catalogue = loadCatalogue(i18n.resolvedLanguage)
  await database.runTransaction(transaction => upsertCatalogue(transaction, version, catalogue))
}
