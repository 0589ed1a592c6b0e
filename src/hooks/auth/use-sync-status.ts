import type { ResourceName } from '@contracts/socket-events'
import { useStore } from 'zustand'
import { useIsConnected } from '@/hooks/use-is-connected'
import { useServices } from '@/hooks/use-services'

/** Whether the phone's copy of a server resource is up to date. */
export function useSyncStatus(resourceName: ResourceName) {
  const { sessionStore, dataChanges } = useServices()
  const syncState = useStore(sessionStore, state => state.syncStates[resourceName] ?? 'loading')
  const isConnected = useIsConnected()
  return {
    syncState,
    isConnected,
    isUnreachable: !isConnected || syncState === 'failed',
    requestSync: () => dataChanges.emit('syncRequest'),
  }
}
