import type { ServerContext } from '../context'
import { insertThreadTombstones } from '../chat/queries'
import { runTransaction } from '../database'
import { listRelatedUserIds } from '../friends/queries'
import { getUserRoom, notifyUsers } from '../sockets/rooms'
import { unlinkUserFromAllTrips } from '../trips/membership'
import { insertSessionTombstones } from './sessions'
import { deleteUser } from './users'

export async function deleteAccount({ pool, io, logger, identityProviders }: ServerContext, userId: string) {
  const relatedUserIds = await listRelatedUserIds(pool, userId)
  const identity = await runTransaction(pool, async (transaction) => {
    await unlinkUserFromAllTrips(transaction, userId)
    await insertThreadTombstones(transaction, userId)
    await insertSessionTombstones(transaction, userId)
    // The adapter keeps long broadcasts, which hold user IDs, until its next clean-up.
    await transaction.query('DELETE FROM socket_io_attachments WHERE position($1::bytea IN payload) > 0', [userId])
    return deleteUser(transaction, userId)
  })
  io.in(getUserRoom(userId)).disconnectSockets(true)
  notifyUsers(io, relatedUserIds, ['friends', 'chat', 'feed', 'trips'])

  if (identity?.refreshToken) {
    await identityProviders[identity.provider].refreshTokenClient?.revokeToken(identity.refreshToken).catch(
      error => logger.error({ err: error }, 'revokeToken failed after the account was deleted'),
    )
  }
}
