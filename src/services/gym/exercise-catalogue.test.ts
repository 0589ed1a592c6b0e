import type { CatalogueExercise } from '@/domain/gym/exercise'
import { createHash } from 'node:crypto'
import { loadWorkout, seedFinishedWorkout } from '@test/support/gym'
import { createTestContext, TEST_LOCALE } from '@test/support/test-context'
import { countBy, uniq, zip } from 'es-toolkit'
import { z } from 'zod'
import translations from '@/assets/exercises-es.json'
import catalogue from '@/assets/exercises.json'
import { findExercise, findExerciseIdByName, upsertCatalogue, upsertCustomExercises } from '@/db/gym/exercises'
import { CUSTOM_EXERCISE_DEFAULTS, EQUIPMENT_TYPES, MUSCLES, SET_METRIC_KINDS } from '@/domain/gym/exercise'
import { toNameKey } from '@/domain/gym/exercise-names'
import { setLanguage } from '@/lib/i18n'
import { CATALOGUE_VERSION, syncExerciseCatalogue } from './exercise-catalogue'

function listDuplicates(values: string[]): string[] {
  return Object.entries(countBy(values, value => value)).flatMap(([value, count]) => count > 1 ? value : [])
}

describe('exercises.json', () => {
  it('has 1,324 exercises', () => {
    expect(catalogue).toHaveLength(1324)
  })

  it('has entries with slug IDs and known muscles, equipment and metric kinds', () => {
    const entrySchema = z.strictObject({
      id: z.string().regex(/^[a-z0-9]+(?:-[a-z0-9]+)*$/),
      name: z.string().min(3),
      aliases: z.array(z.string().min(2)),
      description: z.string(),
      primaryMuscles: z.array(z.enum(MUSCLES)).min(1),
      secondaryMuscles: z.array(z.enum(MUSCLES)),
      equipment: z.enum(EQUIPMENT_TYPES),
      setMetricKind: z.enum(SET_METRIC_KINDS),
    })

    expect(z.array(entrySchema).safeParse(catalogue).error).toBeUndefined()
  })

  it('has the IDs of exercises-es.json, in the same order', () => {
    expect(translations.map(({ id }) => id)).toEqual(catalogue.map(({ id }) => id))
  })

  it('has no name or alias, in either language, that matches two exercises', () => {
    const nameKeys = zip(catalogue, translations)
      .flatMap(entries => uniq(entries.flatMap(({ name, aliases }) => [name, ...aliases].map(toNameKey))))

    expect(listDuplicates(nameKeys)).toEqual([])
  })

  it('has, with exercises-es.json, the hash that CATALOGUE_VERSION names', () => {
    const hash = createHash('sha256').update(JSON.stringify([catalogue, translations])).digest('hex')

    expect(CATALOGUE_VERSION).toBe(hash.slice(0, 12))
  })
})

describe.each([['English', catalogue], ['Spanish', translations]])('the %s texts', (_language, entries) => {
  it.each(['id', 'description'] as const)('have a unique %s for each entry', (key) => {
    expect(listDuplicates(entries.map(entry => entry[key]))).toEqual([])
  })

  it('have descriptions of two to four sentences', () => {
    expect(entries.filter(({ description }) => !/^(?:[^.]+\.){2,4}$/.test(description))).toEqual([])
  })
})

describe('syncExerciseCatalogue', () => {
  it('renames the exercises of a logged workout when the language changes', async () => {
    const context = await createTestContext()
    const workoutId = await seedFinishedWorkout(context, { sets: [{ reps: 5 }] })

    await setLanguage('es-MX')
    await syncExerciseCatalogue(context.database)

    expect((await loadWorkout(context, workoutId)).exercises).toMatchObject([{ name: 'Press de banca (barra)' }])
  })

  it.each(['en-GB', 'es-ES'])('lets an import in %s match both languages', async (languageTag) => {
    const { database } = await createTestContext({ deviceLocale: { ...TEST_LOCALE, languageTag } })
    const names = ['Lateral Raise (Dumbbell)', 'Elevación Lateral (Mancuerna)', 'Elevaciones laterales con mancuernas']

    expect(uniq(await Promise.all(names.map(name => findExerciseIdByName(database, name))))).toEqual(['lateral-raise-dumbbell'])
  })
})

describe('upsertCatalogue', () => {
  const catalogueWithoutBenchPress = catalogue.slice(1) as CatalogueExercise[]

  it('leaves a custom exercise unchanged', async () => {
    const { database } = await createTestContext()
    await upsertCustomExercises(database, [{ ...CUSTOM_EXERCISE_DEFAULTS, id: 'custom', name: 'Garden Digging' }])

    await upsertCatalogue(database, 'next', catalogueWithoutBenchPress)

    expect(await findExercise(database, 'custom')).toMatchObject({ name: 'Garden Digging', isArchived: false })
  })

  it('keeps matching a custom exercise whose name key is from release 1.0', async () => {
    const { database } = await createTestContext()
    await upsertCustomExercises(database, [{ ...CUSTOM_EXERCISE_DEFAULTS, id: 'custom', name: 'Press de banca' }])
    await database.runStatement(
      `UPDATE exercises SET name_key = 'banca de press', search_text = '| banca de press |' WHERE id = 'custom'`,
    )

    await upsertCatalogue(database, 'next', catalogueWithoutBenchPress)

    expect(await findExerciseIdByName(database, 'Press de banca')).toBe('custom')
  })

  it('keeps the history of an exercise that the new catalogue omits', async () => {
    const context = await createTestContext()
    const workoutId = await seedFinishedWorkout(context, { sets: [{ weightKg: 80, reps: 5 }] })

    await upsertCatalogue(context.database, 'next', catalogueWithoutBenchPress)

    expect((await loadWorkout(context, workoutId)).exercises).toMatchObject([{ name: 'Bench Press (Barbell)' }])
  })
})
