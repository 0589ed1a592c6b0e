import type { TimeRange } from '@/domain/date'
import type { HealthStore } from '@/platform/health-store'
import type { PermissionStatus } from '@/platform/permission'
import { AuthorizationRequestStatus, AuthorizationStatus, authorizationStatusFor, deleteObjects, getRequestStatusForAuthorization, queryQuantitySamples, queryStatisticsForQuantity, requestAuthorization, saveWorkoutSample } from '@kingstinct/react-native-healthkit'
import { Linking } from 'react-native'
import { toHealthValues } from '@/domain/health/health-record'
import { SYNC_IDENTIFIER_KEY, toSaveWorkoutArguments } from './healthkit-mapping'

const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate'
const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned'
const WORKOUT = 'HKWorkoutTypeIdentifier'
const REQUESTED_TYPES = { toRead: [HEART_RATE, ACTIVE_ENERGY], toShare: [WORKOUT] } as const

/** Querying a type before requesting it is an error. After the request, a denied read looks like no data. */
async function hasRequestedAuthorization() {
  return await getRequestStatusForAuthorization(REQUESTED_TYPES) === AuthorizationRequestStatus.unnecessary
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  if (!await hasRequestedAuthorization())
    return 'undetermined'
  return authorizationStatusFor(WORKOUT) === AuthorizationStatus.sharingAuthorized ? 'granted' : 'denied'
}

function toFilter({ startAt, endAt }: TimeRange) {
  return { date: { startDate: new Date(startAt), endDate: new Date(endAt), strictStartDate: true } }
}

export function createHealthKitStore(): HealthStore {
  return {
    getPermissionStatus,
    async requestPermission() {
      await requestAuthorization(REQUESTED_TYPES)
      return getPermissionStatus()
    },
    openSettings: () => Linking.openURL('x-apple-health://'),
    async getValues(range) {
      if (!await hasRequestedAuthorization())
        return { avgHeartRateBpm: null, activeKcal: null }
      const filter = toFilter(range)
      const [heartRate, energy] = await Promise.all([
        queryStatisticsForQuantity(HEART_RATE, ['discreteAverage'], { filter, unit: 'count/min' }),
        queryStatisticsForQuantity(ACTIVE_ENERGY, ['cumulativeSum'], { filter, unit: 'kcal' }),
      ])
      return toHealthValues(heartRate.averageQuantity?.quantity, energy.sumQuantity?.quantity)
    },
    async findLatestHeartRate(range) {
      if (!await hasRequestedAuthorization())
        return null
      const options = { filter: toFilter(range), unit: 'count/min', ascending: false, limit: 1 } as const
      const [sample] = await queryQuantitySamples(HEART_RATE, options)
      return sample ? { bpm: sample.quantity, measuredAt: sample.endDate.getTime() } : null
    },
    async saveWorkout(workout) {
      await saveWorkoutSample(...toSaveWorkoutArguments(workout))
    },
    async deleteWorkout(workoutId) {
      await deleteObjects(WORKOUT, { metadata: { withMetadataKey: SYNC_IDENTIFIER_KEY, value: workoutId } })
    },
  }
}
