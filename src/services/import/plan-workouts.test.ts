import type { TestContext } from '@test/support/test-context'
import type { ImportChoices } from './import-plan'
import { loadWorkout, seedRoutine } from '@test/support/gym'
import { createTextDocument, importDocument, readSample, undoImportAtIndex } from '@test/support/import'
import { openReleaseFixture } from '@test/support/release-fixture'
import { createTestContext } from '@test/support/test-context'
import { setTimeZone } from '@test/support/time-zone'
import { range } from 'es-toolkit'
import { deleteCardioSession, listCardioPage } from '@/db/cardio/cardio-sessions'
import { listCustomExerciseIds, listExercises } from '@/db/gym/exercises'
import { listWorkoutPage } from '@/db/gym/history'
import { mergeExercise } from '@/db/gym/merge-exercise'
import { listRecords } from '@/db/gym/records'
import { findWorkoutSession } from '@/db/gym/workouts'
import { listPendingHealthRecords } from '@/db/health/health-records'
import { listRecordIds } from '@/db/import/import-records'
import { listImports } from '@/db/import/imports'
import { toLocalDate } from '@/domain/date'
import { deleteWorkout } from '@/services/gym/delete-workout'
import { deleteSet } from '@/services/gym/sets'
import { applyImport, planImport } from './import-file'

const UNITS = { weightUnit: 'kg', distanceUnit: 'km' } as const
const SQUAT_CELLS = 'Squat (Barbell),100,5,0,0'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

/** One workout. Each of `setCells` is `exercise,weight,reps,distance,seconds`. */
function createStrongDocument(setCells: string[]) {
  return createTextDocument(
    'Date,Workout Name,Set Order,Exercise Name,Weight,Reps,Distance,Seconds',
    ...setCells.map(cells => `2026-03-14 18:05:00,Evening,1,${cells}`),
  )
}

function importSets(setCells: string[], choices?: ImportChoices) {
  return importDocument(context, createStrongDocument(setCells), { ...UNITS, ...choices })
}

/** Oldest first. */
async function loadWorkouts() {
  return Promise.all((await listWorkoutPage(context.database, null)).reverse().map(({ id }) => loadWorkout(context, id)))
}

/** Each as `exercise weight`. */
async function listStoredSets() {
  const exercises = (await loadWorkouts()).flatMap(workout => workout.exercises)
  return exercises.flatMap(({ name, sets }) => sets.map(set => `${name} ${set.weightKg}`))
}

async function loadCustomExercises() {
  return listExercises(context.database, await listCustomExerciseIds(context.database))
}

async function findRecordValue(exerciseName: string, kind: string) {
  return (await listRecords(context.database)).find(record => record.exerciseName === exerciseName && record.kind === kind)?.value
}

describe('samples', () => {
  it.each([
    ['strong-rest-rows.csv', { workouts: 2, sets: 6 }],
    ['strong-mixed-units.csv', { workouts: 1, sets: 3 }],
    ['hevy-portuguese.csv', { workouts: 2, sets: 4 }],
    ['fitnotes.csv', { workouts: 2, sets: 4 }],
    ['strong-name-conflicts.csv', { workouts: 2, sets: 7 }],
    ['fitnotes-categories.csv', { workouts: 1, sets: 2 }],
  ])('stores the workouts and sets that the plan of %s counts', async (fileName, expectedCounts) => {
    const plan = await importDocument(context, readSample(fileName), UNITS)

    expect(plan.counts).toMatchObject(expectedCounts)
    expect({ workouts: (await loadWorkouts()).length, sets: (await listStoredSets()).length }).toEqual(expectedCounts)
  })

  it('stores strong-rest-rows.csv in the chosen unit', async () => {
    await importDocument(context, readSample('strong-rest-rows.csv'), { weightUnit: 'lb' })

    expect(await loadWorkouts()).toMatchObject([
      { exercises: [{ sets: [{ setType: 'warm-up' }, { weightKg: expect.closeTo(83.91) }] }, {}] },
      { exercises: [{ name: 'Plank', sets: [{ durationSec: 60 }] }, {}] },
    ])
  })

  it('makes a superset of the two exercises of hevy-portuguese.csv with superset_id 0', async () => {
    await importDocument(context, readSample('hevy-portuguese.csv'))

    expect((await loadWorkouts())[1]?.exercises.map(exercise => exercise.supersetId)).toEqual(['0', '0'])
  })

  it.each([
    ['Shoulder Press (Machine)', 'maxWeight', 30],
    ['Shoulder Press (Plate Loaded)', 'maxWeight', 80],
    ['Cable Kickback', 'maxWeight', 7],
    ['Sled Push (reps)', 'maxWeight', 60],
    ['Jump Rope (reps)', 'maxReps', 200],
    ['Pallof Press', 'maxDuration', 30],
    ['Squat (Barbell)', 'maxWeight', 60],
  ])('gives %s of strong-name-conflicts.csv its own %s record', async (exerciseName, kind, expectedValue) => {
    await importDocument(context, readSample('strong-name-conflicts.csv'), UNITS)

    expect(await findRecordValue(exerciseName, kind)).toBe(expectedValue)
  })

  it('lists the future row of strong-name-conflicts.csv as skipped', async () => {
    const plan = await planImport(context, readSample('strong-name-conflicts.csv'))

    expect(plan.skipLog.rows).toEqual([{ location: 9, reason: 'futureDate', value: '2062-03-04' }])
  })

  describe('fitnotes-categories.csv', () => {
    beforeEach(() => importDocument(context, readSample('fitnotes-categories.csv')))

    it('prefers the category to a contradicting alias', async () => {
      expect(await loadCustomExercises()).toMatchObject([{ name: 'Side Raise', primaryMuscles: ['abs'] }])
    })

    it('stores a negative weight as assistance', async () => {
      expect(await listStoredSets()).toContain('Pull Up (Assisted) 20')
    })

    it('keeps the name of the cardio workout', async () => {
      expect(await listCardioPage(context.database, null)).toMatchObject([{ segments: [{ name: 'Yoga', durationSec: 1800 }] }])
    })
  })
})

describe('matching', () => {
  it.each([
    ['BARBELL SQUAT', 'squat-barbell'],
    ['Flat Barbell Bench Press', 'bench-press-barbell'],
    ['Lat Pulldown - Wide Grip (Cable)', 'wide-grip-lat-pulldown-cable'],
    ['Triceps Pushdown (Cable - Straight Bar)', 'triceps-pushdown-cable'],
    ['Butterfly (Pec Deck)', 'chest-fly-machine'],
    ['Incline Hammer Strength Chest Press', 'incline-chest-press-machine'],
    ['One-Arm Tricep Pushdown', 'single-arm-triceps-pushdown-cable'],
    ['Paused Squat', 'pause-squat-barbell'],
  ])('matches "%s" to the catalogue', async (name, exerciseId) => {
    await importSets([`${name},50,5,0,0`])

    expect(await loadWorkouts()).toMatchObject([{ exercises: [{ exerciseId }] }])
  })

  it('makes one custom exercise of an unmatched name and its spelling variants', async () => {
    await importSets(['Sqat (Barbell),50,5,0,0', 'barbell sqats,50,5,0,0'])

    expect(await loadCustomExercises()).toMatchObject([{ name: 'Sqat (Barbell)', equipment: 'barbell' }])
  })

  it('gives the catalogue entry to the closest name, wherever it occurs', async () => {
    await importSets(['BB Squat,50,5,0,0', 'Squat,60,5,0,0', 'Barbell Squat,70,5,0,0'])

    expect(await listStoredSets()).toEqual(['BB Squat 50', 'Squat 60', 'Squat (Barbell) 70'])
  })

  it('copies the muscles of the catalogue entry to a name that it was not assigned to', async () => {
    await importSets(['Shoulder Press (Plate Loaded),80,8,0,0', 'Shoulder Press (Machine),30,8,0,0'])

    expect(await loadCustomExercises()).toMatchObject([{ primaryMuscles: ['front-delts'], equipment: 'machine' }])
  })

  it('merges a name into the exercise that the user chooses', async () => {
    await importSets([SQUAT_CELLS, 'Squat,60,5,0,0'], { exerciseIds: { Squat: 'squat-barbell' } })

    expect(await listStoredSets()).toEqual(['Squat (Barbell) 100', 'Squat (Barbell) 60'])
  })

  it('gives a unique name to a catalogue name that the user keeps as a custom exercise', async () => {
    await importSets([SQUAT_CELLS], { exerciseIds: { 'Squat (Barbell)': null } })

    expect(await listStoredSets()).toEqual(['Squat (Barbell) (Strong) 100'])
  })

  it('splits one name by the kind of its sets', async () => {
    await importSets(['Plank,5,0,0,60', 'Plank,10,12,0,0'])

    expect(await listStoredSets()).toEqual(['Plank 5', 'Plank (reps) 10'])
  })

  it('makes an unknown "(Assisted)" name an assisted exercise', async () => {
    await importSets(['Muscle Up (Assisted),20,5,0,0'])

    expect(await loadCustomExercises()).toMatchObject([{ setMetricKind: 'assisted' }])
  })

  it('keeps assistance out of the weight record of an unassisted exercise', async () => {
    await importSets(['Pull Up,-30,5,0,0', 'Pull Up,10,5,0,0'])

    expect(await findRecordValue('Pull Up', 'maxWeight')).toBe(10)
  })

  it('turns cardio rows into the segments of a cardio session', async () => {
    await importSets([SQUAT_CELLS, 'Running (Treadmill),0,0,2.5,900', 'Rowing (Machine),0,0,0,300'])

    expect((await listCardioPage(context.database, null))[0]?.segments).toEqual([
      { type: 'running', name: 'Running (Treadmill)', distanceM: 2500, durationSec: 900 },
      { type: 'rowing', name: 'Rowing (Machine)', distanceM: null, durationSec: 300 },
    ])
  })

  it.each([
    ['tooManySets', range(101).map(() => SQUAT_CELLS)],
    ['tooManyExercises', range(61).map(exerciseIndex => `Lift ${exerciseIndex},50,5,0,0`)],
  ])('skips a workout as %s', async (reason, setCells) => {
    expect(await importSets(setCells)).toMatchObject({ isEmpty: true, skipLog: { rows: [{ location: 2, reason }] } })
  })
})

describe('applyImport', () => {
  it('rejects a plan whose unit is not chosen', async () => {
    const plan = await planImport(context, createStrongDocument([SQUAT_CELLS]))

    await expect(applyImport(context, plan)).rejects.toThrow('hasOpenQuestions')
  })

  it('rejects a plan that was already applied', async () => {
    await expect(applyImport(context, await importSets([SQUAT_CELLS]))).rejects.toThrow('outdated')
  })

  it('stores nothing when a late statement fails', async () => {
    await context.database.executeScript(
      `CREATE TRIGGER fail_insert BEFORE INSERT ON personal_records BEGIN SELECT RAISE(ABORT, 'injected'); END`,
    )

    await expect(importSets([SQUAT_CELLS])).rejects.toMatchObject({ message: 'injected' })

    expect([await loadWorkouts(), await listImports(context.database)]).toEqual([[], []])
  })

  it('reports progress up to 1', async () => {
    const onProgress = jest.fn()

    await applyImport(context, await planImport(context, readSample('fitnotes.csv')), onProgress)

    expect(onProgress).toHaveBeenLastCalledWith(1)
  })

  it('sets hasImportedData', async () => {
    await importSets([SQUAT_CELLS])

    expect(context.settingsStore.getState().hasImportedData).toBe(true)
  })

  it('queues nothing for the health store, also when an imported workout is deleted', async () => {
    await importSets([SQUAT_CELLS, 'Cycling,0,0,10,1800'])

    await deleteWorkout(context, { workoutId: (await loadWorkouts())[0]!.id })

    expect(await listPendingHealthRecords(context.database)).toEqual([])
  })
})

describe('a later export', () => {
  const setCells = [SQUAT_CELLS, 'Log Lift X,40,8,0,0', 'Cycling,0,0,10,1800']
  beforeEach(() => importSets(setCells))

  it('adds nothing when it is unchanged, in another time zone too', async () => {
    setTimeZone('Pacific/Auckland')

    expect(await importSets(setCells)).toMatchObject({ isEmpty: true, duplicateCount: 1 })
  })

  it('adds only the new sets to a known workout', async () => {
    await importSets(['Squat (Barbell),120,1,0,0', ...setCells, 'Leg Press (Machine),200,10,0,0'])

    expect(await listStoredSets())
      .toEqual(['Squat (Barbell) 100', 'Squat (Barbell) 120', 'Log Lift X 40', 'Leg Press (Machine) 200'])
  })

  it('counts an added set for the records', async () => {
    await importSets(['Squat (Barbell),120,1,0,0', ...setCells])

    expect(await findRecordValue('Squat (Barbell)', 'maxWeight')).toBe(120)
  })

  it('adds a new cardio row once', async () => {
    await importSets([...setCells, 'Swimming,0,0,1,900'])
    await importSets([...setCells, 'Swimming,0,0,1,900'])

    expect((await listCardioPage(context.database, null)).flatMap(session => session.segments)).toHaveLength(2)
  })

  it('does not restore a set that the user has deleted', async () => {
    const [workout] = await loadWorkouts()
    await deleteSet(context, { workoutId: workout!.id, setId: workout!.exercises[1]!.sets[0]!.id })

    await importSets(['Squat (Barbell),120,1,0,0', ...setCells])

    expect(await listStoredSets()).toEqual(['Squat (Barbell) 100', 'Squat (Barbell) 120'])
  })

  it('does not restore a workout that the user has deleted', async () => {
    await deleteWorkout(context, { workoutId: (await loadWorkouts())[0]!.id })

    expect(await importSets(setCells)).toMatchObject({ isEmpty: true, duplicateCount: 0, deletedCount: 1 })
  })

  it('does not restore a cardio workout that the user has deleted', async () => {
    await deleteCardioSession(context.database, (await listCardioPage(context.database, null))[0]!.id)

    expect(await importSets(setCells)).toMatchObject({ isEmpty: true, deletedCount: 1 })
  })

  it('follows a merge that the user has made since', async () => {
    const [sourceId] = await listCustomExerciseIds(context.database)
    await mergeExercise(context.database, { sourceId: sourceId!, targetId: 'deadlift-barbell' })

    await importSets([...setCells, 'Log Lift X,45,8,0,0'])

    expect(await listStoredSets()).toContain('Deadlift (Barbell) 45')
  })

  it('keeps a catalogue entry assigned to its first source name', async () => {
    const pressCells = 'Shoulder Press (Plate Loaded),80,8,0,0'
    await importSets([...setCells, pressCells])

    await importSets([...setCells, pressCells, 'Shoulder Press (Machine),30,8,0,0'])

    expect((await listStoredSets()).slice(2)).toEqual(['Shoulder Press (Machine) 80', 'Shoulder Press (Machine) (Strong) 30'])
  })
})

describe('undoImport', () => {
  const setCells = [SQUAT_CELLS, 'Log Lift X,40,8,0,0', 'Cycling,0,0,10,1800']
  beforeEach(() => importSets(setCells))

  it('deletes the workouts, cardio, records and custom exercises', async () => {
    await undoImportAtIndex(context, 0)

    const { database } = context
    expect([await loadWorkouts(), await listCardioPage(database, null), await listRecords(database), await loadCustomExercises()])
      .toEqual([[], [], [], []])
  })

  it('allows the file to be imported again in another unit', async () => {
    await undoImportAtIndex(context, 0)

    await importSets(setCells, { weightUnit: 'lb' })

    expect(await findRecordValue('Squat (Barbell)', 'maxWeight')).toBeCloseTo(45.36)
  })

  it('restores the workout to which a later import added sets', async () => {
    const expectedState = [await loadWorkouts(), await listRecords(context.database)]
    await importSets(['Squat (Barbell),120,1,0,0', ...setCells, 'Leg Press (Machine),200,10,0,0'])

    await undoImportAtIndex(context, 0)

    expect([await loadWorkouts(), await listRecords(context.database)]).toEqual(expectedState)
  })

  it('keeps a custom exercise that a routine uses', async () => {
    const exerciseIds = await listCustomExerciseIds(context.database)
    await seedRoutine(context, [{ exerciseId: exerciseIds[0] }])

    await undoImportAtIndex(context, 0)

    expect(await listCustomExerciseIds(context.database)).toEqual(exerciseIds)
  })
})

describe('an import of release 1.0', () => {
  const header = 'Date,Exercise,Category,Weight (kgs),Reps'
  let workoutId: string
  let importedRow: string
  beforeEach(async () => {
    context = await openReleaseFixture('1.0.0')
    workoutId = (await listRecordIds(context.database, 'release-1.0', 'workout'))[0]!
    importedRow = `${toLocalDate((await loadWorkout(context, workoutId)).startedAt)},Garden Log Lift,Back,40.0,8`
  })

  it('is not repeated', async () => {
    expect(await planImport(context, createTextDocument(header, importedRow))).toMatchObject({ isEmpty: true, duplicateCount: 1 })
  })

  it('receives the sets of a later export', async () => {
    await importDocument(context, createTextDocument(header, importedRow.replace('40.0', '30.0'), importedRow))

    expect((await loadWorkout(context, workoutId)).exercises).toMatchObject([{ sets: [{ weightKg: 40 }, { weightKg: 30 }] }])
  })

  it('can be undone', async () => {
    expect(await findWorkoutSession(context.database, workoutId)).toMatchObject({ id: workoutId })

    await undoImportAtIndex(context, 0)

    expect(await findWorkoutSession(context.database, workoutId)).toBeNull()
  })
})
