import type { Permission } from './permission'
import type { RouteTarget } from '@/config/routes'
import type { Unsubscribe } from '@/lib/emitter'

export interface NotificationRequest {
  /** Scheduling an existing ID replaces that request. */
  id: string
  channel: 'timers' | 'reminders' | 'messages'
  title: string
  body: string
  fireAt: number
  /** The screen that a tap opens. */
  target: RouteTarget
}

/** Local notifications. */
export interface Notifications extends Permission {
  /** `request.fireAt` must be in the future. Does nothing without permission. */
  scheduleNotification: (request: NotificationRequest) => Promise<void>
  cancelNotification: (notificationId: string) => Promise<void>
  /** Cancels the pending notifications and removes the delivered ones from the notification centre. */
  deleteAllNotifications: () => Promise<void>
  listPendingNotifications: () => Promise<NotificationRequest[]>
  /** Also reports the tap that launched the app, if any. */
  subscribeToTaps: (listener: (target: RouteTarget) => void) => Unsubscribe
}
