import type { ServiceContext } from '@/services/dependencies'
import { deleteAllRows } from '@/db/settings/delete-all-rows'
import { settingsSchema } from '@/domain/settings/settings'
import { deleteAccountData } from '@/services/auth/delete-account-data'
import { deleteActivityData } from '@/services/delete-activity-data'
import { syncExerciseCatalogue } from '@/services/gym/exercise-catalogue'
import { PHOTO_DIRECTORY } from '@/services/photos'
import { deleteStagedFiles } from './backup-staging'

/**
 * Returns the app to a fresh install. Settings are reset last, because that opens onboarding: after a failure, the
 * user is still in Settings and can repeat the deletion.
 */
export async function deleteAllData(context: ServiceContext): Promise<{ isDeletionPending: boolean }> {
  const { database, fileStore, documents, notifications, settingsStore, dataChanges } = context
  const accountResult = await deleteAccountData(context)
  await deleteAllRows(database)
  await syncExerciseCatalogue(database)
  await deleteActivityData(context)
  await notifications.deleteAllNotifications()
  await fileStore.deleteDirectory(PHOTO_DIRECTORY)
  await deleteStagedFiles(context)
  await documents.deleteCaches()
  settingsStore.setState(settingsSchema.parse({}), true)
  dataChanges.emit('all')
  return accountResult
}
