export type BluetoothStatus = 'ready' | 'off' | 'denied' | 'unsupported'

export interface DiscoveryListener {
  onStatusChange: (status: BluetoothStatus) => void
  /** Called repeatedly, for every advertisement in range. */
  onServiceUuid: (serviceUuid: string) => void
  onError: (error: unknown) => void
}

export interface DiscoverySession {
  /** Replaces the advertised UUID. The advertisement holds nothing else. */
  advertiseUuid: (serviceUuid: string) => void
  stop: () => void
}

export interface BluetoothDiscovery {
  /** Requests permission, then scans whenever Bluetooth is on. */
  startSession: (listener: DiscoveryListener) => DiscoverySession
}
