import type { Server as HttpServer } from 'node:http'
import type { Pool } from 'pg'
import type { Logger } from 'pino'
import type { SocketServer } from '../context'
import { createAdapter } from '@socket.io/postgres-adapter'
import { Server } from 'socket.io'
import { authenticateToken } from '../auth/sessions'
import { reportError } from '../errors'
import { getSessionRoom, getUserRoom } from './rooms'

const MAX_PACKET_BYTE_COUNT = 32 * 1024
// PostgreSQL refuses a NOTIFY payload of 8,000 bytes, which the adapter's default threshold allows.
const MAX_NOTIFY_BYTE_COUNT = 7999

/**
 * Calls `onListening` each time the adapter's LISTEN has completed, which is the only statement on its connection.
 * Also releases that connection after a failure, because the adapter replaces it without doing so.
 */
function watchListenConnection(pool: Pool, onListening: () => void) {
  pool.on('connect', (client) => {
    const isListenConnection = () => client.listenerCount('notification') > 0
    client.on('drain', () => isListenConnection() && onListening())
    client.once('error', error => isListenConnection() && client.release(error))
  })
}

/** Resolves once this process receives the broadcasts of the others. */
export async function createSocketServer(httpServer: HttpServer, pool: Pool, logger: Logger): Promise<SocketServer> {
  // WebSocket alone needs no sticky sessions behind a load balancer.
  const io: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTE_COUNT,
  })
  await new Promise<void>((resolve) => {
    watchListenConnection(pool, () => {
      // Broadcasts were missed while LISTEN was down. A closed transport makes a client reconnect and catch up.
      io.sockets.sockets.forEach(socket => socket.conn.close())
      resolve()
    })
    io.adapter(createAdapter(pool, {
      payloadThreshold: MAX_NOTIFY_BYTE_COUNT,
      errorHandler: error => logger.warn({ err: error }, 'Broadcast failed'),
    }))
  })

  io.use(async (socket, next) => {
    try {
      socket.data = await authenticateToken(pool, socket.handshake.auth.token)
      next()
    }
    catch (thrownError) {
      const error = reportError(thrownError, logger)
      next(Object.assign(new Error(error.code), { data: { error } }))
    }
  })
  io.on('connection', socket => socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.tokenHash)]))
  return io
}
