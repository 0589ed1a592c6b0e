import type { OutgoingMessage } from '@contracts/chat'
import type { ClientEvents, ServerEvents } from '@contracts/socket-events'
import type { Socket } from 'socket.io-client'
import type { ServerSettings } from '@/platform/social-dependencies'
import { acknowledgementSchema } from '@contracts/chat'
import { io } from 'socket.io-client'
import { ApiError } from './api-error'

export type ChatSocket = Socket<ServerEvents, ClientEvents>

export function createChatSocket(server: ServerSettings, token: string): ChatSocket {
  return io(server.url, {
    auth: { token },
    transports: ['websocket'],
    timeout: server.timeoutMs,
    autoConnect: false,
    forceNew: true,
  })
}

/** Rejects when a connection attempt fails, or after `timeoutMs`. */
export function waitForConnection(socket: ChatSocket, timeoutMs: number): Promise<void> {
  if (socket.connected)
    return Promise.resolve()
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => settlePromise(new Error(`The socket did not connect within ${timeoutMs} ms`)), timeoutMs)
    function settlePromise(error?: Error) {
      clearTimeout(timer)
      socket.off('connect', settlePromise).off('connect_error', settlePromise)
      return error ? reject(error) : resolve()
    }
    socket.on('connect', settlePromise).on('connect_error', settlePromise)
  })
}

/** One attempt to send `message`. Resolves with `sentAt`, or rejects with an `ApiError`. */
export async function emitMessage(socket: ChatSocket, message: OutgoingMessage, timeoutMs: number): Promise<number> {
  // An emit on a disconnected socket would be buffered, and sent at a time that the outbox does not control.
  const response = await waitForConnection(socket, timeoutMs)
    .then(() => socket.timeout(timeoutMs).emitWithAck('message:send', message))
    .catch((error) => {
      throw new ApiError({ code: 'no_connection', message: String(error) })
    })
  const acknowledgement = acknowledgementSchema.parse(response)
  if (!acknowledgement.ok)
    throw new ApiError(acknowledgement.error)
  return acknowledgement.sentAt
}
