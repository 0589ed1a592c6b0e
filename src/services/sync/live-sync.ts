import type { ResourceName } from '@contracts/socket-events'
import type { ChatSocket } from '@/api/chat-socket'
import type { DataChange } from '@/lib/data-change'
import type { ServiceContext } from '@/services/dependencies'
import type { SyncState } from '@/stores/session-store'
import { RESOURCE_NAMES } from '@contracts/socket-events'
import { intersection } from 'es-toolkit/array/intersection'
import { ApiError } from '@/api/api-error'
import { createChatSocket } from '@/api/chat-socket'
import { syncProfile } from '@/services/auth/account'
import { endSession } from '@/services/auth/session'
import { startOutbox } from '@/services/chat/outbox'
import { receiveMessage, syncChat } from '@/services/chat/sync-chat'
import { syncFeed } from '@/services/feed/sync-feed'
import { syncFriends } from '@/services/friends/friends'
import { syncTrips } from '@/services/trips/sync-trips'
import { createRetryTimer } from './retry-timer'

const RECONNECTION_INTERVAL_MS = 5000

const SYNC_FUNCTIONS: Record<ResourceName, (context: ServiceContext) => Promise<void>> = {
  profile: syncProfile,
  friends: syncFriends,
  chat: syncChat,
  feed: syncFeed,
  trips: syncTrips,
}

const RESOURCE_NAMES_BY_CHANGE: Partial<Record<DataChange, readonly ResourceName[]>> = {
  // A socket that died while the app was suspended is noticed only at its next heartbeat.
  foreground: RESOURCE_NAMES,
  // The trips of a restored backup have no links until they are synchronised.
  all: ['trips'],
  syncRequest: RESOURCE_NAMES,
  tripQueue: ['trips'],
  withdrawalQueue: ['feed'],
}

function setSyncStates({ sessionStore }: ServiceContext, resourceNames: readonly ResourceName[], syncState: SyncState) {
  const changes = Object.fromEntries(resourceNames.map(resourceName => [resourceName, syncState]))
  sessionStore.setState(({ syncStates }) => ({ syncStates: { ...syncStates, ...changes } }))
}

/** Socket.IO reconnects by itself, except after the server has refused the handshake or ended the connection. */
function updateConnection({ connectivity }: ServiceContext, socket: ChatSocket) {
  if (!connectivity.isConnected())
    socket.disconnect()
  else if (!socket.active)
    socket.connect()
}

/**
 * Keeps the account's data on the phone up to date, and sends the outbox, until the returned function is called.
 * A failed request is retried; `onError` receives the other failures, such as a full disk.
 */
export function startLiveSync(context: ServiceContext, token: string, onError: (error: unknown) => void): () => void {
  const socket = createChatSocket(context.server, token)
  const retryTimers = new Map(RESOURCE_NAMES.map(name => [name, createRetryTimer(() => syncResources([name]))]))
  /** The resources that have been synchronised since the socket last connected. */
  const currentResourceNames = new Set<ResourceName>()
  let isStopped = false

  function reportError(error: unknown) {
    if (!isStopped)
      onError(error)
  }

  function handleFailure(resourceName: ResourceName, error: unknown) {
    if (isStopped)
      return
    setSyncStates(context, [resourceName], 'failed')
    if (error instanceof ApiError)
      retryTimers.get(resourceName)!.scheduleRetry(error.details.retryAfterMs)
    else
      reportError(error)
  }

  async function syncResource(resourceName: ResourceName) {
    await SYNC_FUNCTIONS[resourceName](context)
    currentResourceNames.add(resourceName)
    setSyncStates(context, [resourceName], 'current')
    retryTimers.get(resourceName)!.cancelRetry()
  }

  /** Ignores the resources that a newer server announces and this version does not define. */
  function syncResources(resourceNames: readonly ResourceName[]) {
    for (const resourceName of intersection(RESOURCE_NAMES, resourceNames))
      syncResource(resourceName).catch(error => handleFailure(resourceName, error))
  }

  socket.on('connect', () => {
    currentResourceNames.clear()
    syncResources(RESOURCE_NAMES)
  })
  socket.on('disconnect', reason => reason === 'io server disconnect' && updateConnection(context, socket))
  socket.on('connect_error', ({ message }) => {
    setSyncStates(context, RESOURCE_NAMES, 'failed')
    if (message === 'unauthorized' && context.sessionStore.getState().session?.token === token)
      endSession(context, { isExpired: true }).catch(reportError)
  })
  socket.on('resources:changed', syncResources)
  socket.on('message:new', (message) => {
    // Only `syncChat` notices that the server was restored while the socket was disconnected.
    if (currentResourceNames.has('chat'))
      receiveMessage(context, message).catch(error => handleFailure('chat', error))
    else
      syncResources(['chat'])
  })

  const reconnectionTimer = setInterval(() => updateConnection(context, socket), RECONNECTION_INTERVAL_MS)
  const unsubscribeFunctions = [
    context.connectivity.subscribe(() => updateConnection(context, socket)),
    context.dataChanges.subscribe(change => syncResources(RESOURCE_NAMES_BY_CHANGE[change] ?? [])),
    startOutbox(context, socket, reportError),
  ]
  setSyncStates(context, RESOURCE_NAMES, 'loading')
  updateConnection(context, socket)

  return () => {
    isStopped = true
    clearInterval(reconnectionTimer)
    retryTimers.forEach(retryTimer => retryTimer.cancelRetry())
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe())
    socket.disconnect()
  }
}
