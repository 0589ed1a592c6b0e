import type { ClientEvents, ServerEvents } from '@contracts/socket-events'
import type { Pool } from 'pg'
import type { Logger } from 'pino'
import type { DefaultEventsMap, Server } from 'socket.io'
import type { IdentityProviders } from './auth/identity-provider'
import type { Session } from './auth/sessions'
import type { ServerConfig } from './config'

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, Session>

export interface ServerContext {
  config: ServerConfig
  identityProviders: IdentityProviders
  logger: Logger
  pool: Pool
  io: SocketServer
}
