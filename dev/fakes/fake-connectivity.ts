import { createEmitter } from '@/lib/emitter'

export function createFakeConnectivity() {
  const changes = createEmitter<boolean>()
  let isConnected = true
  return {
    isConnected: () => isConnected,
    subscribe: changes.subscribe,
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected
      changes.emit(isConnected)
    },
  }
}
