import type { Unsubscribe } from '@/lib/emitter'

export interface Connectivity {
  isConnected: () => boolean
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe
}
