import type { CoreDependencies } from '@/platform/core-dependencies'
import { randomUUID } from 'expo-crypto'
import { Appearance, Linking, Share } from 'react-native'
import { env } from '@/config/env'
import { reportCrash } from './crash-reporting'
import { createExactAlarmPermission } from './exact-alarms'
import { calendarPermission, listDeviceCalendars, listDeviceEvents } from './expo-calendars'
import { readDeviceLocale } from './expo-device-locale'
import { createExpoDeviceLock } from './expo-device-lock'
import { createExpoDocuments } from './expo-documents'
import { createExpoExternalDirectories } from './expo-external-directories'
import { createExpoFileStore } from './expo-file-store'
import { createExpoNotifications } from './expo-notifications'
import { createExpoPhotoPicker } from './expo-photo-picker'
import { computeSha256 } from './expo-sha256'
import { createExpoScratchDatabase, openExpoSqlDriver } from './expo-sql-driver'
import { createMmkvKeyValueStore } from './mmkv-key-value-store'
import { NativeDateTimePicker } from './native-date-time-picker'
import { createNetInfoConnectivity } from './netinfo-connectivity'
import { createSystemClock } from './system-clock'
import { createZipArchiver } from './zip-archiver'

export function createCoreAdapters(): CoreDependencies {
  return {
    openSqlDriver: () => openExpoSqlDriver('daykeel.db'),
    scratchDatabase: createExpoScratchDatabase('daykeel-scratch.db'),
    keyValueStore: createMmkvKeyValueStore(),
    clock: createSystemClock(),
    connectivity: createNetInfoConnectivity(),
    // The wrappers defer the evaluation of expo-calendar until its first use.
    deviceCalendars: {
      getPermissionStatus: () => calendarPermission.getPermissionStatus(),
      requestPermission: () => calendarPermission.requestPermission(),
      listCalendars: () => listDeviceCalendars(),
      listEvents: (calendarIds, dateRange) => listDeviceEvents(calendarIds, dateRange),
    },
    deviceLocale: readDeviceLocale(),
    generateId: randomUUID,
    computeSha256,
    notifications: createExpoNotifications(),
    exactAlarms: createExactAlarmPermission(),
    deviceLock: createExpoDeviceLock(),
    fileStore: createExpoFileStore(),
    photoPicker: createExpoPhotoPicker(),
    documents: createExpoDocuments(),
    archiver: createZipArchiver(),
    externalDirectories: createExpoExternalDirectories(),
    openSystemSettings: () => Linking.openSettings(),
    shareText: async message => void await Share.share({ message }),
    openUrl: url => Linking.openURL(url),
    legalUrls: { privacy: env.EXPO_PUBLIC_PRIVACY_URL, terms: env.EXPO_PUBLIC_TERMS_URL, support: env.EXPO_PUBLIC_SUPPORT_URL },
    setNativeThemeMode: themeMode => Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode),
    reportCrash,
    DateTimePicker: NativeDateTimePicker,
  }
}
