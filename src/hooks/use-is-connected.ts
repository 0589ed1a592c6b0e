import { useSyncExternalStore } from 'react'
import { useServices } from './use-services'

export function useIsConnected(): boolean {
  const { connectivity } = useServices()
  return useSyncExternalStore(connectivity.subscribe, connectivity.isConnected)
}
