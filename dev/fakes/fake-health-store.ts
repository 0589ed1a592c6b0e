import type { TimeRange } from '@/domain/date'
import type { HeartRateSample } from '@/domain/health/health-record'
import type { HealthStoreWorkout } from '@/platform/health-store'
import type { KeyValueStore } from '@/platform/key-value-store'
import { maxBy } from 'es-toolkit/array/maxBy'
import { meanBy } from 'es-toolkit/math/meanBy'
import { sumBy } from 'es-toolkit/math/sumBy'
import { omit } from 'es-toolkit/object/omit'
import { toHealthValues } from '@/domain/health/health-record'
import { createStoredValue } from './fake-key-value-store'
import { createFakePermission } from './fake-permission'

type Sample = HeartRateSample & { kcal: number }

export function createFakeHealthStore(keyValueStore: KeyValueStore, openSettings: () => Promise<void>) {
  const permission = createFakePermission(keyValueStore, 'healthStore')
  const samples = createStoredValue<Sample[]>(keyValueStore, 'healthStore.samples', [])
  const workoutsById = createStoredValue<Record<string, HealthStoreWorkout>>(keyValueStore, 'healthStore.workouts', {})
  const savedWorkoutIds: string[] = []
  let isAvailable = true

  function assertAvailable() {
    if (!isAvailable)
      throw new Error('The health store is unavailable')
  }

  function listSamples({ startAt, endAt }: TimeRange) {
    assertAvailable()
    const readableSamples = permission.isGranted() ? samples.getValue() : []
    return readableSamples.filter(({ measuredAt }) => measuredAt >= startAt && measuredAt < endAt)
  }

  return {
    ...permission,
    openSettings,
    async getValues(range: TimeRange) {
      const matches = listSamples(range)
      return toHealthValues(meanBy(matches, sample => sample.bpm), sumBy(matches, sample => sample.kcal))
    },
    findLatestHeartRate: async (range: TimeRange) => maxBy(listSamples(range), sample => sample.measuredAt) ?? null,
    async saveWorkout(workout: HealthStoreWorkout) {
      assertAvailable()
      savedWorkoutIds.push(workout.id)
      if (workout.version > (workoutsById.getValue()[workout.id]?.version ?? -1))
        workoutsById.setValue({ ...workoutsById.getValue(), [workout.id]: workout })
    },
    async deleteWorkout(workoutId: string) {
      assertAvailable()
      workoutsById.setValue(omit(workoutsById.getValue(), [workoutId]))
    },

    /** One entry per successful `saveWorkout` call. */
    savedWorkoutIds,
    listWorkouts: () => Object.values(workoutsById.getValue()),
    addSample: (sample: Sample) => samples.setValue([...samples.getValue(), sample]),
    isAvailable: () => isAvailable,
    /** While unavailable, every read and write rejects. */
    setAvailable(nextIsAvailable: boolean) {
      isAvailable = nextIsAvailable
    },
  }
}
