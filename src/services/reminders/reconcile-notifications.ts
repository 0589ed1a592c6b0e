import type { NotificationRequest } from '@/platform/notifications'
import type { ServiceContext } from '@/services/dependencies'

/** Leaves out `fireAt` of a repeating request, whose time is part of its ID. */
function serializeRequest(request: NotificationRequest): string {
  return JSON.stringify({ ...request, fireAt: request.repeat ? undefined : request.fireAt })
}

/**
 * Makes `requests` the only future notifications whose ID starts with `idPrefix`. Unchanged ones are rescheduled once
 * per process, because a force stop on Android cancels their alarms but leaves them in the pending list.
 */
export async function reconcileNotifications(
  { notifications, exactAlarms, clock, reconciledIdPrefixes }: ServiceContext,
  idPrefix: string,
  requests: readonly NotificationRequest[],
) {
  // Android chooses between an exact and an inexact alarm when scheduling, so a permission change must change the IDs.
  const exactAlarmStatus = await exactAlarms.getPermissionStatus()
  const expectedRequests = requests.map(request => ({ ...request, id: `${idPrefix}:${request.id}:${exactAlarmStatus}` }))
  const expectedIds = new Set(expectedRequests.map(request => request.id))
  const pendingRequests = (await notifications.listPendingNotifications()).filter(({ id }) => id.startsWith(`${idPrefix}:`))
  const scheduledRequests = new Set(reconciledIdPrefixes.has(idPrefix) ? pendingRequests.map(serializeRequest) : [])

  for (const { id, fireAt, repeat } of pendingRequests) {
    // A request that is already due is about to be delivered.
    if (!expectedIds.has(id) && (repeat || fireAt > clock.getNow()))
      await notifications.cancelNotification(id)
  }
  for (const request of expectedRequests) {
    if (!scheduledRequests.has(serializeRequest(request)) && request.fireAt > clock.getNow())
      await notifications.scheduleNotification(request)
  }
  reconciledIdPrefixes.add(idPrefix)
}
