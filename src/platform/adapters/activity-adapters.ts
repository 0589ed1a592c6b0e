import type { ActivityDependencies } from '@/platform/activity-dependencies'
import { Platform } from 'react-native'
import { createAppleWatchConnection } from './apple-watch-connection'
import { createHealthConnectStore } from './health-connect-store'
import { createHealthKitStore } from './healthkit-store'
import { createLockScreenTimer } from './lock-screen-timer'
import { createNativeScreenTime } from './native-screen-time'

export function createActivityAdapters(): ActivityDependencies {
  const screenTime = createNativeScreenTime()
  const liveTimer = createLockScreenTimer()
  return Platform.OS === 'ios'
    ? { screenTime, liveTimer, healthStore: createHealthKitStore(), watchConnection: createAppleWatchConnection() }
    : { screenTime, liveTimer, healthStore: createHealthConnectStore(), watchConnection: null }
}
