import type { AccountDeletionStatus } from '@/services/auth/delete-account-data'
import type { ServiceContext } from '@/services/dependencies'
import { deleteAllRows, deleteFreePages } from '@/db/settings/delete-all-rows'
import { createDefaultSettings } from '@/domain/settings/settings'
import { deleteShownCalendars } from '@/services/agenda/device-calendars'
import { deleteAccountData } from '@/services/auth/delete-account-data'
import { deleteActivityData } from '@/services/delete-activity-data'
import { syncExerciseCatalogue } from '@/services/gym/exercise-catalogue'
import { disableAutomaticBackup } from './automatic-backup'
import { deleteStagedFiles } from './backup-staging'
import { deleteUnreferencedPhotos } from './photo-files'

/** Holds 'records' or 'device' while that phase of a deletion is unfinished. */
const PHASE_KEY = 'deletion.phase'

/** The account and the database. A failure cancels the deletion, because the user can go on adding records after it. */
async function deleteRecords(context: ServiceContext) {
  const { database, keyValueStore } = context
  keyValueStore.setItem(PHASE_KEY, 'records')
  try {
    const accountStatus = await deleteAccountData(context)
    await deleteAllRows(database)
    return accountStatus
  }
  catch (error) {
    keyValueStore.removeItem(PHASE_KEY)
    throw error
  }
}

/**
 * Everything outside the database. After a failure the next launch repeats it, so it keeps the photos of newer records.
 * Settings are reset last, because that opens onboarding.
 */
async function deleteDeviceData(context: ServiceContext) {
  const { database, documents, keyValueStore, notifications, settingsStore } = context
  keyValueStore.setItem(PHASE_KEY, 'device')
  await disableAutomaticBackup(context)
  await deleteUnreferencedPhotos(context)
  await deleteStagedFiles(context)
  await deleteFreePages(database)
  await syncExerciseCatalogue(database)
  await deleteActivityData(context)
  await notifications.deleteAllNotifications()
  await documents.deleteCaches()
  deleteShownCalendars(context)
  settingsStore.setState(createDefaultSettings(context.deviceLocale.measurementSystem), true)
  keyValueStore.removeItem(PHASE_KEY)
}

/** Returns the app to a fresh install. */
export async function deleteAllData(context: ServiceContext): Promise<AccountDeletionStatus> {
  const accountStatus = await deleteRecords(context)
  await deleteDeviceData(context).finally(() => context.dataChanges.emit('all'))
  return accountStatus
}

/** Finishes a deletion during which the process was killed. Call at launch, before anything reads the data. */
export async function resumeDeletion(context: ServiceContext) {
  const phase = context.keyValueStore.getItem(PHASE_KEY)
  if (phase === 'records')
    await deleteRecords(context)
  // A device interface that keeps failing must not keep the app from opening.
  if (phase !== null)
    await deleteDeviceData(context).catch(console.warn)
}
