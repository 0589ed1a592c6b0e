import type { OutgoingMessage } from '@contracts/chat'
import type { ClientEvents, ServerEvents } from '@contracts/socket-events'
import type { AddressInfo } from 'node:net'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { Server } from 'socket.io'

export type StandInBehavior = { kind: 'acknowledge', delayMs: number } | { kind: 'drop' } | { kind: 'refuse' }

/** A Socket.IO server without a database, for testing the outbox. Every HTTP request gets status 503. */
export async function startStandInChatServer() {
  const httpServer = createServer((_request, response) => response.writeHead(503, { Connection: 'close' }).end())
  const io = new Server<ClientEvents, ServerEvents>(httpServer, { transports: ['websocket'] })
  const receivedMessages: OutgoingMessage[] = []
  let behavior: StandInBehavior = { kind: 'acknowledge', delayMs: 0 }

  io.on('connection', socket => socket.on('message:send', (message, acknowledge) => {
    receivedMessages.push(message)
    if (behavior.kind === 'drop')
      return socket.conn.close()
    if (behavior.kind === 'refuse')
      return acknowledge({ ok: false, error: { code: 'internal', message: 'Refused by the stand-in server' } })
    const timer = setTimeout(() => acknowledge({ ok: true, id: message.id, sentAt: Date.now() }), behavior.delayMs)
    socket.once('disconnect', () => clearTimeout(timer))
  }))

  await once(httpServer.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    /** One entry per attempt. */
    receivedMessages,
    /** Stops responding on the open connections, as happens after the phone has changed networks. */
    ignoreOpenConnections: () => io.sockets.sockets.forEach(socket => socket.removeAllListeners('message:send')),
    setBehavior(nextBehavior: StandInBehavior) {
      behavior = nextBehavior
    },
    stop: () => io.close(),
  }
}
