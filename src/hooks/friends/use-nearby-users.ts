import type { User } from '@contracts/friends'
import type { BluetoothStatus } from '@/platform/bluetooth-discovery'
import { unionBy } from 'es-toolkit/array/unionBy'
import { useEffect, useState } from 'react'
import { useServices } from '@/hooks/use-services'
import { startNearbyDiscovery } from '@/services/friends/nearby'

/** Advertises and scans while the caller is mounted. `status` is null until Bluetooth has reported one. */
export function useNearbyUsers() {
  const context = useServices()
  const [users, setUsers] = useState<User[]>([])
  const [status, setStatus] = useState<BluetoothStatus | null>(null)
  const [error, setError] = useState<unknown>(null)
  const [attemptIndex, setAttemptIndex] = useState(0)

  useEffect(() => startNearbyDiscovery(context, {
    onUser: user => setUsers(knownUsers => unionBy(knownUsers, [user], ({ userId }) => userId)),
    onStatusChange: setStatus,
    onError: setError,
  }), [context, attemptIndex])

  function restartDiscovery() {
    setError(null)
    setAttemptIndex(attemptIndex + 1)
  }

  return { users, status, error, restartDiscovery }
}
