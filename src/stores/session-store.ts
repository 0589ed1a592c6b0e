import type { Profile } from '@contracts/auth'
import type { ResourceName } from '@contracts/socket-events'
import type { StoreApi } from 'zustand/vanilla'
import { createStore } from 'zustand/vanilla'

export interface Session {
  token: string
  profile: Profile
  /** Aborted when the session ends, so that no late response is stored for the next account. */
  abortController: AbortController
}

/** The outcome of a resource's latest sync. `loading` precedes the first one. */
export type SyncState = 'loading' | 'current' | 'failed'

interface SessionState {
  session: Session | null
  /** The server, rather than the user, ended the last session. */
  isExpired: boolean
  syncStates: Partial<Record<ResourceName, SyncState>>
}

export type SessionStore = StoreApi<SessionState>

export function createSessionStore(session: Session | null): SessionStore {
  return createStore<SessionState>(() => ({ session, isExpired: false, syncStates: {} }))
}
