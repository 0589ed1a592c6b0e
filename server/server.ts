import type { Express } from 'express'
import type { AddressInfo } from 'node:net'
import type { ServerContext } from './context'
import { once } from 'node:events'
import { createServer } from 'node:http'
import express from 'express'
import { mountApi } from './api'
import { handleChatSockets } from './chat/sockets'
import { createPool, migrateDatabase } from './database'
import { deleteExpiredRows } from './expiry'
import { createLogger } from './logger'
import { MS_PER_MINUTE } from './routing'
import { createSocketServer } from './sockets/socket-server'

const EXPIRY_INTERVAL_MS = 60 * MS_PER_MINUTE
const SHUTDOWN_TIMEOUT_MS = 10_000
// Above the idle timeout of common load balancers, which would otherwise reuse a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000

interface ServerOptions extends Pick<ServerContext, 'config' | 'identityProviders'> {
  /** The Express app to mount the API on. */
  app?: Express
}

/** Migrates the database and listens until SIGTERM or SIGINT. Resolves with the port. */
export async function startServer({ config, identityProviders, app = express() }: ServerOptions): Promise<number> {
  const logger = createLogger(config)
  await migrateDatabase(config, logger)
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger)
  const mediaPool = createPool(config.DATABASE_URL, config.MEDIA_POOL_SIZE, logger)
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app)
  const io = await createSocketServer(httpServer, pool, logger)
  const context = { config, identityProviders, logger, pool, mediaPool, io }
  mountApi(app, context)
  handleChatSockets(context)

  const runExpiry = () => deleteExpiredRows(pool).catch(error => logger.error({ err: error }, 'deleteExpiredRows failed'))
  await runExpiry()
  const expiryTimer = setInterval(runExpiry, EXPIRY_INTERVAL_MS)

  /** Lets the requests in progress finish. */
  async function stopServer() {
    logger.info('Shutting down')
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS)
    clearInterval(expiryTimer)
    await io.close()
    await Promise.all([pool.end(), mediaPool.end()])
    // A broadcast after `close` restarts the adapter's heartbeat timer, which would keep the process alive.
    process.exit(0)
  }
  void Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]).then(stopServer)

  await once(httpServer.listen(config.PORT, config.HOST), 'listening')
  const { port } = httpServer.address() as AddressInfo
  logger.info({ port }, 'Listening')
  return port
}
