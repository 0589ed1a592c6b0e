import type { Permission, PermissionStatus } from '@/platform/permission'
import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'

/** Implemented in modules/exact-alarms. */
interface ExactAlarmsModule {
  canScheduleExactAlarms: () => boolean
  openExactAlarmSettings: () => void
}

export function createExactAlarmPermission(): Permission {
  if (Platform.OS === 'ios')
    return { getPermissionStatus: async () => 'granted', requestPermission: async () => 'granted' }

  const nativeModule = requireNativeModule<ExactAlarmsModule>('ExactAlarms')
  // The system setting can be opened any number of times, so the status is never 'denied'.
  async function getPermissionStatus(): Promise<PermissionStatus> {
    return nativeModule.canScheduleExactAlarms() ? 'granted' : 'undetermined'
  }
  return {
    getPermissionStatus,
    requestPermission() {
      nativeModule.openExactAlarmSettings()
      return getPermissionStatus()
    },
  }
}
