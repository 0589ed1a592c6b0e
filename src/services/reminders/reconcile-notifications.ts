import type { NotificationRequest } from '@/platform/notifications'
import type { ServiceContext } from '@/services/dependencies'
import { keyBy } from 'es-toolkit/array/keyBy'
import { isEqual } from 'es-toolkit/predicate/isEqual'

/** Makes `requests` the only future notifications whose ID starts with `idPrefix`. Unchanged ones are not rescheduled. */
export async function reconcileNotifications(
  { notifications, exactAlarms, clock }: ServiceContext,
  idPrefix: string,
  requests: readonly NotificationRequest[],
) {
  // Android chooses between an exact and an inexact alarm when scheduling, so a permission change must change the IDs.
  const exactAlarmStatus = await exactAlarms.getPermissionStatus()
  const expectedRequests = requests.map(request => ({ ...request, id: `${idPrefix}:${request.id}:${exactAlarmStatus}` }))
  const expectedIds = new Set(expectedRequests.map(request => request.id))
  const pendingRequests = (await notifications.listPendingNotifications()).filter(({ id }) => id.startsWith(`${idPrefix}:`))
  const pendingRequestById = keyBy(pendingRequests, request => request.id)

  for (const { id, fireAt } of pendingRequests) {
    // A request that is already due is about to be delivered.
    if (!expectedIds.has(id) && fireAt > clock.getNow())
      await notifications.cancelNotification(id)
  }
  for (const request of expectedRequests) {
    if (!isEqual(request, pendingRequestById[request.id]) && request.fireAt > clock.getNow())
      await notifications.scheduleNotification(request)
  }
}
