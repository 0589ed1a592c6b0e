import type { TimeRange } from '@/domain/date'
import type { HealthStore } from '@/platform/health-store'
import type { PermissionStatus } from '@/platform/permission'
import * as HealthKit from '@kingstinct/react-native-healthkit'
import { Linking } from 'react-native'
import { toHealthValues } from '@/domain/health/health-record'
import { SYNC_IDENTIFIER_KEY, toSaveWorkoutArguments } from './healthkit-mapping'

const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate'
const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned'
const WORKOUT = 'HKWorkoutTypeIdentifier'
const REQUESTED_TYPES = { toRead: [HEART_RATE, ACTIVE_ENERGY], toShare: [WORKOUT] } as const

/** Querying a type before requesting it is an error. After the request, a denied read looks like no data. */
async function hasRequestedAuthorization() {
  return await HealthKit.getRequestStatusForAuthorization(REQUESTED_TYPES) === HealthKit.AuthorizationRequestStatus.unnecessary
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  if (!await hasRequestedAuthorization())
    return 'undetermined'
  return HealthKit.authorizationStatusFor(WORKOUT) === HealthKit.AuthorizationStatus.sharingAuthorized ? 'granted' : 'denied'
}

function toFilter({ startAt, endAt }: TimeRange) {
  return { date: { startDate: new Date(startAt), endDate: new Date(endAt), strictStartDate: true } }
}

export function createHealthKitStore(): HealthStore {
  return {
    getPermissionStatus,
    async requestPermission() {
      await HealthKit.requestAuthorization(REQUESTED_TYPES)
      return getPermissionStatus()
    },
    openSettings: () => Linking.openURL('x-apple-health://'),
    async getValues(range) {
      if (!await hasRequestedAuthorization())
        return { avgHeartRateBpm: null, activeKcal: null }
      const filter = toFilter(range)
      const [heartRate, energy] = await Promise.all([
        HealthKit.queryStatisticsForQuantity(HEART_RATE, ['discreteAverage'], { filter, unit: 'count/min' }),
        HealthKit.queryStatisticsForQuantity(ACTIVE_ENERGY, ['cumulativeSum'], { filter, unit: 'kcal' }),
      ])
      return toHealthValues(heartRate.averageQuantity?.quantity, energy.sumQuantity?.quantity)
    },
    async findLatestHeartRate(range) {
      if (!await hasRequestedAuthorization())
        return null
      const options = { filter: toFilter(range), unit: 'count/min', ascending: false, limit: 1 } as const
      const [sample] = await HealthKit.queryQuantitySamples(HEART_RATE, options)
      return sample ? { bpm: sample.quantity, measuredAt: sample.endDate.getTime() } : null
    },
    async saveWorkout(workout) {
      await HealthKit.saveWorkoutSample(...toSaveWorkoutArguments(workout))
    },
    async deleteWorkout(workoutId) {
      await HealthKit.deleteObjects(WORKOUT, { metadata: { withMetadataKey: SYNC_IDENTIFIER_KEY, value: workoutId } })
    },
  }
}
