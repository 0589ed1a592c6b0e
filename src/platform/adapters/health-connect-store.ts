import type { Permission } from 'react-native-health-connect'
import type { TimeRange } from '@/domain/date'
import type { HealthStore } from '@/platform/health-store'
import type { PermissionStatus } from '@/platform/permission'
import { Linking } from 'react-native'
import { aggregateRecord, deleteRecordsByUuids, getGrantedPermissions, getSdkStatus, initialize, insertRecords, openHealthConnectSettings, readRecords, requestPermission, SdkAvailabilityStatus } from 'react-native-health-connect'
import { toHealthValues } from '@/domain/health/health-record'
import { findLatestSample, toExerciseSessionRecord } from './health-connect-mapping'

const PERMISSIONS: Permission[] = [
  { accessType: 'read', recordType: 'HeartRate' },
  { accessType: 'read', recordType: 'ActiveCaloriesBurned' },
  { accessType: 'write', recordType: 'ExerciseSession' },
]

// Before Android 14, Health Connect is a separate app.
const PROVIDER_STORE_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata'

async function isAvailable() {
  return await getSdkStatus() === SdkAvailabilityStatus.SDK_AVAILABLE && initialize()
}

/** Each record type is requested with one access type, so the record type identifies its permission. */
async function listGrantedTypes() {
  const permissions = await isAvailable() ? await getGrantedPermissions() : []
  return permissions.map(permission => permission.recordType)
}

/** Health Connect rejects an empty range. */
function toTimeRangeFilter({ startAt, endAt }: TimeRange) {
  const endTime = new Date(Math.max(endAt, startAt + 1)).toISOString()
  return { operator: 'between', startTime: new Date(startAt).toISOString(), endTime } as const
}

export function createHealthConnectStore(): HealthStore {
  // Health Connect does not report a refusal, and after two it no longer shows the prompt.
  let hasPrompted = false

  async function getPermissionStatus(): Promise<PermissionStatus> {
    if ((await listGrantedTypes()).includes('ExerciseSession'))
      return 'granted'
    return hasPrompted ? 'denied' : 'undetermined'
  }

  return {
    getPermissionStatus,
    async requestPermission() {
      if (await isAvailable()) {
        await requestPermission(PERMISSIONS)
        hasPrompted = true
      }
      else {
        await Linking.openURL(PROVIDER_STORE_URL)
      }
      return getPermissionStatus()
    },
    openSettings: async () => openHealthConnectSettings(),
    async getValues(range) {
      const grantedTypes = await listGrantedTypes()
      const timeRangeFilter = toTimeRangeFilter(range)
      const heartRate = grantedTypes.includes('HeartRate')
        ? await aggregateRecord({ recordType: 'HeartRate', timeRangeFilter })
        : null
      const energy = grantedTypes.includes('ActiveCaloriesBurned')
        ? await aggregateRecord({ recordType: 'ActiveCaloriesBurned', timeRangeFilter })
        : null
      return toHealthValues(heartRate?.BPM_AVG, energy?.ACTIVE_CALORIES_TOTAL.inKilocalories)
    },
    async findLatestHeartRate(range) {
      if (!(await listGrantedTypes()).includes('HeartRate'))
        return null
      const options = { timeRangeFilter: toTimeRangeFilter(range), ascendingOrder: false, pageSize: 1 }
      return findLatestSample((await readRecords('HeartRate', options)).records)
    },
    async saveWorkout(workout) {
      await insertRecords([toExerciseSessionRecord(workout)])
    },
    deleteWorkout: workoutId => deleteRecordsByUuids('ExerciseSession', [], [workoutId]),
  }
}
