import type { User } from '@contracts/friends'
import type { DiscoveryListener } from '@/platform/bluetooth-discovery'
import type { ServiceContext } from '@/services/dependencies'
import { FRIEND_ENDPOINTS, NEARBY_TOKEN_LIFETIME_SEC } from '@contracts/friends'
import { isApiError } from '@/api/api-error'
import { MS_PER_SECOND } from '@/domain/date'
import { parseServiceUuid, toServiceUuid } from '@/domain/friends/nearby-uuid'
import { createSessionApi, getSession } from '@/services/auth/session'

const TOKEN_RENEWAL_INTERVAL_MS = NEARBY_TOKEN_LIFETIME_SEC * MS_PER_SECOND / 2

interface NearbyListener extends Omit<DiscoveryListener, 'onServiceUuid'> {
  /** Called again for the same user each time their token changes. */
  onUser: (user: User) => void
}

/** Advertises a short-lived token and resolves those of other phones, until the returned function is called. */
export function startNearbyDiscovery(context: ServiceContext, { onUser, onStatusChange, onError }: NearbyListener) {
  const api = createSessionApi(context)
  const ownUserId = getSession(context).profile.userId
  const seenTokens = new Set<string>()
  let renewedAt = -Infinity

  async function resolveServiceUuid(serviceUuid: string) {
    const token = parseServiceUuid(serviceUuid)
    if (token === null || seenTokens.has(token))
      return
    seenTokens.add(token)
    try {
      const user = await api.callEndpoint(FRIEND_ENDPOINTS.findByNearbyToken, { token })
      if (user.userId !== ownUserId)
        onUser(user)
    }
    catch (error) {
      // The token has expired, or its owner has blocked this user.
      if (!isApiError(error, 'not_found'))
        onError(error)
    }
  }

  const session = context.bluetoothDiscovery.startSession({ onStatusChange, onError, onServiceUuid: resolveServiceUuid })

  function renewTokenWhenDue() {
    if (Math.abs(context.clock.getNow() - renewedAt) < TOKEN_RENEWAL_INTERVAL_MS)
      return
    renewedAt = context.clock.getNow()
    api.callEndpoint(FRIEND_ENDPOINTS.createNearbyToken, {})
      .then(({ token }) => session.advertiseUuid(toServiceUuid(token)), onError)
  }

  renewTokenWhenDue()
  const unsubscribe = context.clock.subscribe(renewTokenWhenDue)
  return () => {
    unsubscribe()
    session.stop()
  }
}
