import type { CatalogueExercise } from '@/domain/gym/exercise'
import { createHash } from 'node:crypto'
import { loadWorkout, seedFinishedWorkout } from '@test/support/gym'
import { createTestContext } from '@test/support/test-context'
import { countBy } from 'es-toolkit'
import { z } from 'zod'
import catalogue from '@/assets/exercises.json'
import { findExercise, upsertCatalogue, upsertCustomExercises } from '@/db/gym/exercises'
import { CUSTOM_EXERCISE_DEFAULTS, EQUIPMENT_TYPES, MUSCLES, SET_METRIC_KINDS } from '@/domain/gym/exercise'
import { toNameKey } from '@/domain/gym/exercise-names'
import { CATALOGUE_VERSION } from './exercise-catalogue'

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

  it.each(['id', 'description'] as const)('has a unique %s for each entry', (key) => {
    expect(listDuplicates(catalogue.map(exercise => exercise[key]))).toEqual([])
  })

  it('has no name or alias that matches two exercises', () => {
    expect(listDuplicates(catalogue.flatMap(({ name, aliases }) => [name, ...aliases].map(toNameKey)))).toEqual([])
  })

  it('has descriptions of two to four sentences', () => {
    expect(catalogue.filter(({ description }) => !/^(?:[^.]+\.){2,4}$/.test(description))).toEqual([])
  })

  it('has the hash that CATALOGUE_VERSION names', () => {
    expect(CATALOGUE_VERSION).toBe(createHash('sha256').update(JSON.stringify(catalogue)).digest('hex').slice(0, 12))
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

  it('keeps the history of an exercise that the new catalogue omits', async () => {
    const context = await createTestContext()
    const workoutId = await seedFinishedWorkout(context, { sets: [{ weightKg: 80, reps: 5 }] })

    await upsertCatalogue(context.database, 'next', catalogueWithoutBenchPress)

    expect((await loadWorkout(context, workoutId)).exercises).toMatchObject([{ name: 'Bench Press (Barbell)' }])
  })
})
