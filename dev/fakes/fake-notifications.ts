import type { FakePermission } from './fake-permission'
import type { RouteTarget } from '@/config/routes'
import type { Clock } from '@/platform/clock'
import type { DonePress, NotificationRequest } from '@/platform/notifications'
import { addDays } from 'date-fns/addDays'
import { createEmitter } from '@/lib/emitter'

function computeNextFireAt({ fireAt, repeat }: NotificationRequest, now: number): number {
  let nextFireAt = fireAt
  while (nextFireAt <= now)
    nextFireAt = addDays(nextFireAt, repeat === 'daily' ? 1 : 7).getTime()
  return nextFireAt
}

/** Delivers each pending request when `clock` reaches its time. */
export function createFakeNotifications(clock: Clock, permission: FakePermission) {
  const pendingRequests = new Map<string, NotificationRequest>()
  const deliveredRequests: NotificationRequest[] = []
  const deliveries = createEmitter<NotificationRequest>()
  const taps = createEmitter<RouteTarget>()
  const donePresses = createEmitter<DonePress>()
  let launchTarget: RouteTarget | null = null

  clock.subscribe(() => {
    for (const request of pendingRequests.values()) {
      if (request.fireAt <= clock.getNow()) {
        if (request.repeat)
          pendingRequests.set(request.id, { ...request, fireAt: computeNextFireAt(request, clock.getNow()) })
        else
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
    subscribeToDonePresses: donePresses.subscribe,
    deliveredRequests,
    pressDone: ({ doneAction, fireAt }: NotificationRequest) => donePresses.emit({ action: doneAction!, firedAt: fireAt }),
    subscribeToDeliveries: deliveries.subscribe,
    tapNotification: taps.emit,
    /** Simulates a tap that launches the app. */
    setLaunchTarget(target: RouteTarget) {
      launchTarget = target
    },
  }
}
