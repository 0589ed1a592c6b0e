import type { ResourceName } from '@contracts/socket-events'
import type { SocketServer } from '../context'

export function getUserRoom(userId: string): string {
  return `user:${userId}`
}

export function getSessionRoom(tokenHash: string): string {
  return `session:${tokenHash}`
}

export function notifyUsers(io: SocketServer, userIds: readonly string[], resourceNames: ResourceName[]) {
  // An empty list of rooms would address every socket.
  if (userIds.length > 0)
    io.to(userIds.map(getUserRoom)).emit('resources:changed', resourceNames)
}
