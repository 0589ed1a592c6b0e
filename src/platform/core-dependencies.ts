import type { ComponentType } from 'react'
import type { Clock } from './clock'
import type { Connectivity } from './connectivity'
import type { DateTimePickerProps } from './date-time-picker'
import type { DeviceCalendars } from './device-calendars'
import type { DeviceLocale } from './device-locale'
import type { DeviceLock } from './device-lock'
import type { Archiver, Documents } from './documents'
import type { ExternalDirectories } from './external-directories'
import type { FileStore } from './file-store'
import type { KeyValueStore } from './key-value-store'
import type { Notifications } from './notifications'
import type { Permission } from './permission'
import type { PhotoPicker } from './photo-picker'
import type { ScratchDatabase, SqlDriver } from './sql-driver'
import type { Settings } from '@/domain/settings/settings'

/** Device interfaces that several areas use. */
export interface CoreDependencies {
  openSqlDriver: () => Promise<SqlDriver>
  scratchDatabase: ScratchDatabase
  keyValueStore: KeyValueStore
  clock: Clock
  connectivity: Connectivity
  deviceCalendars: DeviceCalendars
  deviceLocale: DeviceLocale
  /** Returns a random UUID. */
  generateId: () => string
  /** Resolves with the digest as lower-case hexadecimal digits. */
  computeSha256: (bytes: Uint8Array) => Promise<string>
  notifications: Notifications
  /** Android's "Alarms & reminders" access, without which notifications can fire late. Always granted on iOS. */
  exactAlarms: Permission
  deviceLock: DeviceLock
  fileStore: FileStore
  photoPicker: PhotoPicker
  documents: Documents
  archiver: Archiver
  externalDirectories: ExternalDirectories
  openSystemSettings: () => Promise<void>
  /** Opens the system share sheet. */
  shareText: (text: string) => Promise<void>
  openUrl: (url: string) => Promise<void>
  /** A build can lack any of them. */
  legalUrls: Partial<Record<'privacy' | 'terms' | 'support', string>>
  /** Applies the theme to what the system draws: pickers, share sheets, scroll indicators and system bars. */
  setNativeThemeMode: (themeMode: Settings['themeMode']) => void
  /** Reports an error that replaced the screens. Errors that nothing catches are reported without this call. */
  reportCrash: (error: unknown) => void
  DateTimePicker: ComponentType<DateTimePickerProps>
}
