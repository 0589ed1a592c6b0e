import type { Dependencies, ServiceContext } from './dependencies'
import { Mutex } from 'async-mutex'
import { openDatabase } from '@/db/open-database'
import { createEmitter } from '@/lib/emitter'
import { setLanguage } from '@/lib/i18n'
import { createTaskScheduler } from '@/lib/task-scheduler'
import { createAutomaticBackupStore } from '@/stores/automatic-backup-store'
import { createJournalLockStore } from '@/stores/journal-lock-store'
import { createSessionStore } from '@/stores/session-store'
import { createSettingsStore } from '@/stores/settings-store'
import { watchPendingRequests } from './auth/pending-requests'
import { loadSession } from './auth/session'
import { syncExerciseCatalogue } from './gym/exercise-catalogue'
import { subscribeSettingChanges } from './setting-changes'
import { resumeDeletion } from './settings/delete-all-data'
import { finalizeRestore } from './settings/restore-backup'
import { subscribeSideEffects } from './side-effects'

const contextByDependencies = new WeakMap<Dependencies, Promise<ServiceContext>>()

async function createServiceContext(dependencies: Dependencies): Promise<ServiceContext> {
  await setLanguage(dependencies.deviceLocale.languageTag)
  const database = await openDatabase(await dependencies.openSqlDriver())
  await syncExerciseCatalogue(database)
  const context: ServiceContext = {
    ...dependencies,
    database,
    settingsStore: createSettingsStore(dependencies.keyValueStore, dependencies.deviceLocale.measurementSystem),
    journalLockStore: createJournalLockStore(),
    automaticBackupStore: createAutomaticBackupStore(dependencies.keyValueStore),
    dataChanges: createEmitter(),
    taskScheduler: createTaskScheduler(),
    reconciledIdPrefixes: new Set(),
    sessionStore: createSessionStore(await loadSession(database, dependencies.secureStore)),
    syncMutexes: { profile: new Mutex(), friends: new Mutex(), chat: new Mutex(), feed: new Mutex(), trips: new Mutex() },
  }
  // The records are consistent without this clean-up, which the next launch repeats.
  await finalizeRestore(context).catch(console.warn)
  await resumeDeletion(context)
  subscribeSettingChanges(context)
  subscribeSideEffects(context)
  watchPendingRequests(context)
  return context
}

/** Opens the database once, so that the screens and the background task share one connection. A failure is retried. */
export async function getServiceContext(dependencies: Dependencies): Promise<ServiceContext> {
  const pendingContext = contextByDependencies.get(dependencies) ?? createServiceContext(dependencies)
  contextByDependencies.set(dependencies, pendingContext)
  try {
    return await pendingContext
  }
  catch (error) {
    contextByDependencies.delete(dependencies)
    throw error
  }
}
