import type { ResourceName } from '@contracts/socket-events'
import type { Mutex } from 'async-mutex'
import type { Database } from '@/db/database'
import type { DataChange } from '@/lib/data-change'
import type { Emitter } from '@/lib/emitter'
import type { TaskScheduler } from '@/lib/task-scheduler'
import type { ActivityDependencies } from '@/platform/activity-dependencies'
import type { CoreDependencies } from '@/platform/core-dependencies'
import type { SocialDependencies } from '@/platform/social-dependencies'
import type { AutomaticBackupStore } from '@/stores/automatic-backup-store'
import type { JournalLockStore } from '@/stores/journal-lock-store'
import type { SessionStore } from '@/stores/session-store'
import type { SettingsStore } from '@/stores/settings-store'

/** What an entry point hands to the root component: real adapters in index.ts, fakes in dev/ and tests. */
export type Dependencies = CoreDependencies & ActivityDependencies & SocialDependencies

/** The first parameter of every service. */
export interface ServiceContext extends Dependencies {
  database: Database
  settingsStore: SettingsStore
  automaticBackupStore: AutomaticBackupStore
  journalLockStore: JournalLockStore
  /** Every writer emits here. Queries, side effects and sync subscribe. */
  dataChanges: Emitter<DataChange>
  /** Runs the side effects. */
  taskScheduler: TaskScheduler
  /** The notification ID prefixes that this process has reconciled. */
  reconciledIdPrefixes: Set<string>
  sessionStore: SessionStore
  syncMutexes: Record<ResourceName, Mutex>
}
