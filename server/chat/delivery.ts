import type { SocketServer } from '../context'
import type { Delivery } from './queries'
import { getUserRoom } from '../sockets/rooms'

const RELAY_DELAY_MS = 5

/**
 * Returns a function that emits `message:new` to the sockets of both users, on every process. The other processes
 * receive deliveries in batches, because a NOTIFY per message would double the queries and serialise their commits.
 */
export function createMessageDispatcher(io: SocketServer): (delivery: Delivery) => void {
  const pendingDeliveries: Delivery[] = []

  function emitLocally({ message, recipientId }: Delivery) {
    if (recipientId !== null)
      io.local.to([getUserRoom(message.senderId), getUserRoom(recipientId)]).emit('message:new', message)
  }

  io.on('deliveries', deliveries => deliveries.forEach(emitLocally))
  return (delivery) => {
    emitLocally(delivery)
    if (pendingDeliveries.length === 0)
      setTimeout(() => io.serverSideEmit('deliveries', pendingDeliveries.splice(0)), RELAY_DELAY_MS)
    pendingDeliveries.push(delivery)
  }
}
