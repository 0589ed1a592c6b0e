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

/**
 * The two pool methods that the adapter uses. It calls `connect` only for its LISTEN connection, which it replaces
 * after a failure without releasing it. `onListening` is called each time LISTEN has completed.
 */
function createAdapterPool(pool: Pool, onListening: () => void): Pool {
  async function connect() {
    const client = await pool.connect()
    return client.once('drain', onListening).once('error', error => client.release(error))
  }
  return { query: pool.query.bind(pool), connect } as Pool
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
    const adapterPool = createAdapterPool(pool, () => {
      // Broadcasts were missed while LISTEN was down. A closed transport makes a client reconnect and catch up.
      io.sockets.sockets.forEach(socket => socket.conn.close())
      resolve()
    })
    io.adapter(createAdapter(adapterPool, { errorHandler: error => logger.warn({ err: error }, 'Broadcast failed') }))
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
