import type { FakePermission } from './fake-permission'
import type { RouteTarget } from '@/config/routes'
import type { Clock } from '@/platform/clock'
import type { NotificationRequest } from '@/platform/notifications'
import { createEmitter } from '@/lib/emitter'

/** Delivers each pending request when `clock` reaches its time. */
export function createFakeNotifications(clock: Clock, permission: FakePermission) {
  const pendingRequests = new Map<string, NotificationRequest>()
  const deliveredRequests: NotificationRequest[] = []
  const deliveries = createEmitter<NotificationRequest>()
  const taps = createEmitter<RouteTarget>()
  let launchTarget: RouteTarget | null = null

  clock.subscribe(() => {
    for (const request of pendingRequests.values()) {
      if (request.fireAt <= clock.getNow()) {
        pendingRequests.delete(request.id)
        deliveredRequests.push(request)
        deliveries.emit(request)
      }
    }
  })

  return {
    ...permission,
    async scheduleNotification(request: NotificationRequest) {
      if (request.fireAt <= clock.getNow())
        throw new RangeError(`fireAt must be after ${clock.getNow()}, got ${request.fireAt}`)
      if (permission.isGranted())
        pendingRequests.set(request.id, request)
    },
    async cancelNotification(notificationId: string) {
      pendingRequests.delete(notificationId)
    },
    deleteAllNotifications: async () => pendingRequests.clear(),
    listPendingNotifications: async () => [...pendingRequests.values()],
    subscribeToTaps(listener: (target: RouteTarget) => void) {
      if (launchTarget)
        listener(launchTarget)
      launchTarget = null
      return taps.subscribe(listener)
    },
    deliveredRequests,
    subscribeToDeliveries: deliveries.subscribe,
    tapNotification: taps.emit,
    /** Simulates a tap that launches the app. */
    setLaunchTarget(target: RouteTarget) {
      launchTarget = target
    },
  }
}
