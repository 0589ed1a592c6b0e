import type { ResourceName } from '@contracts/socket-events'
import type { QueryKey } from '@tanstack/react-query'
import type { Mutex } from 'async-mutex'
import type { Database } from '@/db/database'
import type { Emitter } from '@/lib/emitter'
import type { ActivityDependencies } from '@/platform/activity-dependencies'
import type { CoreDependencies } from '@/platform/core-dependencies'
import type { SocialDependencies } from '@/platform/social-dependencies'
import type { SessionStore } from '@/stores/session-store'
import type { SettingsStore } from '@/stores/settings-store'

/** What an entry point hands to the root component: real adapters in index.ts, fakes in dev/ and tests. */
export type Dependencies = CoreDependencies & ActivityDependencies & SocialDependencies

/** The first parameter of every service. */
export interface ServiceContext extends Dependencies {
  database: Database
  settingsStore: SettingsStore
  /** A service that writes outside a mutation hook emits the root key of the queries that it outdated. */
  dataChanges: Emitter<QueryKey>
  sessionStore: SessionStore
  /** Asks for a resource to be synchronised, or for the outbox to be sent. Nothing listens without a session. */
  syncRequests: Emitter<ResourceName | 'outbox'>
  syncMutexes: Record<ResourceName, Mutex>
}
