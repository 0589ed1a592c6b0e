import type { CoreDependencies } from '@/platform/core-dependencies'
import { createEmitter } from '@/lib/emitter'
import { createFakeClock } from './fake-clock'
import { createFakeConnectivity } from './fake-connectivity'
import { createFakeDeviceCalendars } from './fake-device-calendars'
import { createFakeDeviceLock } from './fake-device-lock'
import { createFakeArchiver, createFakeDocuments } from './fake-documents'
import { createFakeExternalDirectories } from './fake-external-directories'
import { createFakeFileStore } from './fake-file-store'
import { createFakeNotifications } from './fake-notifications'
import { createFakePermission } from './fake-permission'
import { createFakePhotoPicker } from './fake-photo-picker'

/**
 * The dependencies that differ between the dev entry, tests and benchmarks. Components are passed in, because the other
 * fakes also run in plain Node, which cannot import React Native.
 */
export type FakeEnvironment = Pick<
  CoreDependencies,
  | 'openSqlDriver'
  | 'scratchDatabase'
  | 'keyValueStore'
  | 'clock'
  | 'deviceLocale'
  | 'generateId'
  | 'computeSha256'
  | 'DateTimePicker'
>

export function createCoreFakes(environment: FakeEnvironment) {
  const { keyValueStore } = environment
  const clock = createFakeClock(environment.clock, keyValueStore)
  const fileStore = createFakeFileStore(keyValueStore)
  const reportedCrashes: unknown[] = []
  const sharedTexts = createEmitter<string>()
  const openedUrls: string[] = []
  const systemSettingsRequests = createEmitter()
  return {
    ...environment,
    clock,
    connectivity: createFakeConnectivity(),
    deviceCalendars: createFakeDeviceCalendars(createFakePermission(keyValueStore, 'calendars')),
    notifications: createFakeNotifications(clock, createFakePermission(keyValueStore, 'notifications')),
    exactAlarms: createFakePermission(keyValueStore, 'exactAlarms', 'granted'),
    deviceLock: createFakeDeviceLock(),
    fileStore,
    documents: createFakeDocuments(fileStore),
    archiver: createFakeArchiver(fileStore),
    externalDirectories: createFakeExternalDirectories(fileStore),
    photoPicker: createFakePhotoPicker(createFakePermission(keyValueStore, 'camera')),
    systemSettingsRequests,
    openSystemSettings: async () => systemSettingsRequests.emit(),
    sharedTexts,
    shareText: async (text: string) => sharedTexts.emit(text),
    openedUrls,
    openUrl: async (url: string) => void openedUrls.push(url),
    legalUrls: {
      privacy: 'https://daykeel.example/privacy',
      terms: 'https://daykeel.example/terms',
      support: 'https://daykeel.example/support',
    },
    setNativeThemeMode: () => {},
    reportedCrashes,
    reportCrash: (error: unknown) => reportedCrashes.push(error),
  }
}

export type CoreFakes = ReturnType<typeof createCoreFakes>
