import type { Permission } from './permission'
import type { RouteTarget } from '@/config/routes'
import type { DoneAction, RepeatInterval } from '@/domain/reminders/reminder'
import type { Unsubscribe } from '@/lib/emitter'

export interface NotificationRequest {
  /** Scheduling an existing ID replaces that request. */
  id: string
  channel: 'timers' | 'reminders' | 'messages'
  title: string
  body: string
  fireAt: number
  /** Fires again at the local time of `fireAt`, which must be the next such time. */
  repeat?: RepeatInterval
  /** The screen that a tap opens. */
  target: RouteTarget
  /** Adds a Done button. */
  doneAction?: DoneAction
}

/** A press of a notification's Done button. */
export interface DonePress {
  action: DoneAction
  /** When the notification was due, which can be long before the press. */
  firedAt: number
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
  /** Also reports the press that launched the app, if any. One press can be reported twice. */
  subscribeToDonePresses: (listener: (press: DonePress) => void) => Unsubscribe
}
