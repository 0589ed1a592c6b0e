import type { ActivityDependencies } from '@/platform/activity-dependencies'
import { Platform } from 'react-native'
import { createAppleWatchConnection } from './apple-watch-connection'
import { createHealthConnectStore } from './health-connect-store'
import { createHealthKitStore } from './healthkit-store'
import { createNativeScreenTime } from './native-screen-time'

export function createActivityAdapters(): ActivityDependencies {
  const screenTime = createNativeScreenTime()
  return Platform.OS === 'ios'
    ? { screenTime, healthStore: createHealthKitStore(), watchConnection: createAppleWatchConnection() }
    : { screenTime, healthStore: createHealthConnectStore(), watchConnection: null }
}
