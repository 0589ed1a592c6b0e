import type { BluetoothStatus, DiscoveryListener, DiscoverySession } from '@/platform/bluetooth-discovery'

export function createFakeBluetoothDiscovery() {
  const uuidsInRange: string[] = []
  let status: BluetoothStatus = 'ready'
  let activeSession: { listener: DiscoveryListener, advertisedUuid?: string } | null = null

  return {
    startSession(listener: DiscoveryListener): DiscoverySession {
      const session: NonNullable<typeof activeSession> = { listener }
      activeSession = session
      listener.onStatusChange(status)
      if (status === 'ready')
        uuidsInRange.forEach(serviceUuid => listener.onServiceUuid(serviceUuid))
      return {
        advertiseUuid(serviceUuid) {
          session.advertisedUuid = serviceUuid
        },
        stop() {
          activeSession = null
        },
      }
    },
    getAdvertisedUuid: () => activeSession?.advertisedUuid ?? null,
    /** Simulates another phone coming into range. */
    addUuidInRange(serviceUuid: string) {
      uuidsInRange.push(serviceUuid)
      activeSession?.listener.onServiceUuid(serviceUuid)
    },
    getStatus: () => status,
    setStatus(nextStatus: BluetoothStatus) {
      status = nextStatus
      activeSession?.listener.onStatusChange(status)
    },
  }
}
