import type { TestContext } from '@test/support/test-context'
import { createDocument } from '@dev/fakes/fake-documents'
import { createTestContext } from '@test/support/test-context'
import { setTimeZone } from '@test/support/time-zone'
import { listWorkoutPage } from '@/db/gym/history'
import { listPendingHealthRecords } from '@/db/health/health-records'
import { deleteWorkout } from './delete-workout'
import { importWorkouts, planWorkoutImport } from './import-workouts'

const UNITS = { weightUnit: 'kg', distanceUnit: 'km' } as const
const SQUAT_CELLS = 'Squat (Barbell),100,5,0,0'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

/** Plans one workout. Each of `setCells` is `exercise,weight,reps,distance,seconds`. */
function planSets(...setCells: string[]) {
  const lines = [
    'Date,Workout Name,Set Order,Exercise Name,Weight,Reps,Distance,Seconds',
    ...setCells.map(cells => `2026-03-14 18:05:00,Evening,1,${cells}`),
  ]
  return planWorkoutImport(context, createDocument('strong.csv', new TextEncoder().encode(lines.join('\n'))), UNITS)
}

describe('planWorkoutImport', () => {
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
    const plan = await planSets(`${name},50,5,0,0`)

    expect(plan.workouts).toMatchObject([{ exercises: [{ exerciseId }] }])
  })

  it('makes one custom exercise of a near miss and its spelling variants', async () => {
    const plan = await planSets('Sqat (Barbell),50,5,0,0', 'barbell sqat,50,5,0,0')

    expect(plan.newExercises).toMatchObject([{ name: 'Sqat (Barbell)', equipment: 'barbell' }])
  })

  it('makes an unknown "(Assisted)" name an assisted exercise', async () => {
    const plan = await planSets('Muscle Up (Assisted),20,5,0,0')

    expect(plan.newExercises).toMatchObject([{ setMetricKind: 'assisted' }])
  })

  it('turns cardio rows into the segments of a cardio session', async () => {
    const plan = await planSets(SQUAT_CELLS, 'Running (Treadmill),0,0,2.5,900', 'Rowing (Machine),0,0,0,300')

    expect(plan.cardioSessions.map(({ session }) => session.segments)).toEqual([[
      { type: 'running', distanceM: 2500, durationSec: 900 },
      { type: 'rowing', distanceM: null, durationSec: 300 },
    ]])
  })

  it('refuses a file above 50 MB without reading it', async () => {
    const document = { name: 'large.csv', uri: 'unreadable', sizeBytes: 50_000_001 }

    await expect(planWorkoutImport(context, document, UNITS)).rejects.toThrow('oversized')
  })
})

describe('importWorkouts', () => {
  const setCells = [SQUAT_CELLS, 'Cycling,0,0,10,1800']
  beforeEach(async () => importWorkouts(context, await planSets(...setCells)))

  it('adds nothing on a second import, in another time zone too', async () => {
    setTimeZone('Pacific/Auckland')

    expect(await planSets(...setCells)).toMatchObject({ workouts: [], cardioSessions: [], duplicateCount: 1 })
  })

  it('queues nothing for the health store', async () => {
    expect(await listPendingHealthRecords(context.database)).toEqual([])
  })

  it('queues nothing for the health store when an imported workout is deleted', async () => {
    const [workout] = await listWorkoutPage(context.database, null)

    await deleteWorkout(context, { workoutId: workout!.id })

    expect(await listPendingHealthRecords(context.database)).toEqual([])
  })
})
