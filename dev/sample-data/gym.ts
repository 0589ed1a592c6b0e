import type { ServiceContext } from '@/services/dependencies'
import type { LoggedWorkout } from '@/services/gym/logged-workouts'
import { createSamplePhotoUri } from '@dev/fakes/fake-photo-picker'
import { range } from 'es-toolkit/math/range'
import { upsertRoutine } from '@/db/gym/routines'
import { updateWorkoutSession } from '@/db/gym/workouts'
import { addDaysToDate, getWeekday, MS_PER_MINUTE, toInstant } from '@/domain/date'
import { createRoutineItem } from '@/domain/gym/routine'
import { getTodayDate } from '@/services/calendar'
import { storeLoggedWorkouts } from '@/services/gym/logged-workouts'
import { addStarterPlan } from '@/services/gym/starter-plans'
import { addWorkoutPhotos } from '@/services/gym/workout-photos'
import { createRandom } from './random'

const CYCLE_COUNT = 16
const DAYS_BETWEEN_WORKOUTS = 2
const SCHEDULED_ROUTINE_NAME = 'Push day'

/** Starting weights in kg by exercise ID, by routine name. */
const SAMPLE_ROUTINES = Object.entries<Record<string, number>>({
  'Push day': {
    'bench-press-barbell': 65,
    'overhead-press-barbell': 35,
    'incline-bench-press-dumbbell': 20,
    'lateral-raise-dumbbell': 7.5,
    'triceps-rope-pushdown-cable': 20,
  },
  'Pull day': {
    'deadlift-barbell': 110,
    'lat-pulldown-cable': 50,
    'seated-row-cable': 50,
    'face-pull-cable': 17.5,
    'bicep-curl-dumbbell': 10,
  },
  'Leg day': {
    'squat-barbell': 85,
    'romanian-deadlift-barbell': 70,
    'leg-press-machine': 140,
    'standing-calf-raise-machine': 50,
  },
})

export async function loadGymSamples(context: ServiceContext) {
  const random = createRandom(1)
  const workouts = range(CYCLE_COUNT).flatMap(cycleIndex => SAMPLE_ROUTINES.map(([name, weights], routineIndex) => {
    const remainingCount = (CYCLE_COUNT - cycleIndex) * SAMPLE_ROUTINES.length - routineIndex
    const date = addDaysToDate(getTodayDate(context), 1 - remainingCount * DAYS_BETWEEN_WORKOUTS)
    const startedAt = toInstant(date, random.getInteger(17 * 60, 19 * 60))
    const exercises: LoggedWorkout['exercises'] = Object.entries(weights).map(([exerciseId, startWeightKg]) => ({
      exerciseId,
      note: '',
      supersetId: null,
      sets: range(random.getInteger(3, 4)).map(() => ({
        setType: 'normal',
        weightKg: Math.round(startWeightKg * (1 + cycleIndex * 0.015) / 2.5) * 2.5,
        reps: random.getInteger(6, 10),
        durationSec: null,
        rpe: null,
      })),
    }))
    return { name, note: '', startedAt, endedAt: startedAt + random.getInteger(45, 75) * MS_PER_MINUTE, exercises }
  }))

  const workoutIds = await context.database.runTransaction(async (transaction) => {
    const storedIds = await storeLoggedWorkouts(context, transaction, workouts)
    for (const [name, weights] of SAMPLE_ROUTINES) {
      const routineId = context.generateId()
      const items = Object.keys(weights).map((id, itemIndex) => ({
        ...createRoutineItem(id, { id, name: id, equipment: 'other', setMetricKind: 'weight-reps' }),
        reps: 5,
        maxReps: 7,
        warmUpCount: itemIndex === 0 ? 2 : null,
      }))
      const weekdays = name === SCHEDULED_ROUTINE_NAME ? [getWeekday(getTodayDate(context))] : []
      await upsertRoutine(transaction, { id: routineId, name, weekdays, items })
      for (const workoutId of storedIds.filter((_, workoutIndex) => workouts[workoutIndex]!.name === name))
        await updateWorkoutSession(transaction, workoutId, { routineId })
    }
    return storedIds
  })
  await addWorkoutPhotos(context, { workoutId: workoutIds.at(-1)!, sourceUris: [createSamplePhotoUri(2)] })
  await addStarterPlan(context, 'noEquipment')
}
