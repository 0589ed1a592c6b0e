import type { Session } from '../auth/sessions'
import type { ServerContext } from '../context'
import type { SqlExecutor } from '../database'
import type { LinkKey } from './link-queries'
import { TRIP_ENDPOINTS } from '@contracts/trips'
import { Router } from 'express'
import { runTransaction } from '../database'
import { addRoute } from '../routing'
import { notifyUsers } from '../sockets/rooms'
import { deleteInvitation, listInvitations, listJoinedTrips, listLeftTripIds, listLinks } from './link-queries'
import { authorizeMember, createTrip, inviteFriend, joinTrip, leaveTrip } from './membership'
import { applyChanges, getTripPage } from './sync'
import { insertTripVersion } from './version-queries'

async function cancelInvitation(transaction: SqlExecutor, caller: LinkKey, { memberId }: { memberId: string }) {
  await authorizeMember(transaction, caller)
  await deleteInvitation(transaction, caller.tripId, memberId)
}

export function createTripsRouter({ pool, io }: ServerContext): Router {
  const router = Router()

  /** Runs `editTrip` with the trip locked, then notifies the users who were linked before or after. */
  function createEditHandler<Input, Output>(
    editTrip: (transaction: SqlExecutor, caller: LinkKey, input: Input) => Promise<Output>,
  ) {
    return async (input: Input & { tripId: string }, { userId }: Session) => {
      const { output, links } = await runTransaction(pool, async (transaction) => {
        await insertTripVersion(transaction, input.tripId)
        const previousLinks = await listLinks(transaction, input.tripId)
        return {
          output: await editTrip(transaction, { tripId: input.tripId, userId }, input),
          links: [...previousLinks, ...await listLinks(transaction, input.tripId)],
        }
      })
      notifyUsers(io, links.map(link => link.userId), ['trips'])
      return output
    }
  }

  addRoute(router, TRIP_ENDPOINTS.listTrips, async (_input, { userId }) => ({
    trips: await listJoinedTrips(pool, userId),
    leftTripIds: await listLeftTripIds(pool, userId),
    invitations: await listInvitations(pool, userId),
  }))
  addRoute(router, TRIP_ENDPOINTS.getTripPage, ({ tripId, ...versions }, { userId }) =>
    runTransaction(pool, transaction => getTripPage(transaction, { tripId, userId }, versions)))
  addRoute(router, TRIP_ENDPOINTS.createTrip, createEditHandler(createTrip))
  addRoute(router, TRIP_ENDPOINTS.applyChanges, createEditHandler(applyChanges))
  addRoute(router, TRIP_ENDPOINTS.inviteFriend, createEditHandler(inviteFriend))
  addRoute(router, TRIP_ENDPOINTS.cancelInvitation, createEditHandler(cancelInvitation))
  addRoute(router, TRIP_ENDPOINTS.joinTrip, createEditHandler(joinTrip))
  addRoute(router, TRIP_ENDPOINTS.leaveTrip, createEditHandler(leaveTrip))

  return router
}
