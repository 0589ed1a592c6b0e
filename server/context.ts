import type { ClientEvents, ServerEvents } from '@contracts/socket-events'
import type { Pool } from 'pg'
import type { Logger } from 'pino'
import type { Server } from 'socket.io'
import type { IdentityProviders } from './auth/identity-provider'
import type { Session } from './auth/sessions'
import type { Delivery } from './chat/queries'
import type { ServerConfig } from './config'

interface InterServerEvents {
  deliveries: (deliveries: Delivery[]) => void
}

export type SocketServer = Server<ClientEvents, ServerEvents, InterServerEvents, Session>

export interface ServerContext {
  config: ServerConfig
  identityProviders: IdentityProviders
  logger: Logger
  pool: Pool
  /** Only for the bytes of photos and voice notes, so that a transfer never holds a connection that chat needs. */
  mediaPool: Pool
  io: SocketServer
}
