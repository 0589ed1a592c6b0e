import type { Connectivity } from '@/platform/connectivity'
import NetInfo from '@react-native-community/netinfo'
import { createEmitter } from '@/lib/emitter'

export function createNetInfoConnectivity(): Connectivity {
  // The default reachability check polls a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  const changes = createEmitter<boolean>()
  let isConnected = true
  NetInfo.addEventListener((state) => {
    if (state.isConnected !== null && state.isConnected !== isConnected) {
      isConnected = state.isConnected
      changes.emit(isConnected)
    }
  })
  return { isConnected: () => isConnected, subscribe: changes.subscribe }
}
