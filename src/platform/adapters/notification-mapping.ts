import type { NotificationContent, NotificationRequestInput, NotificationResponse, SchedulableNotificationTriggerInput } from 'expo-notifications'
import type { DonePress, NotificationRequest } from '@/platform/notifications'
import { SchedulableTriggerInputTypes } from 'expo-notifications'
import { Platform } from 'react-native'
import { addDaysToDate, getMinuteOfDay, MS_PER_SECOND, toInstant, toLocalDate } from '@/domain/date'

/** Identifies both the button and the category of the notifications that have it. */
export const DONE_ACTION_ID = 'done'

function toExpoTrigger({ fireAt, repeat }: NotificationRequest, now: number): SchedulableNotificationTriggerInput {
  const date = new Date(fireAt)
  const time = { hour: date.getHours(), minute: date.getMinutes() }
  if (repeat === 'daily')
    return { type: SchedulableTriggerInputTypes.DAILY, ...time }
  if (repeat === 'weekly')
    return { type: SchedulableTriggerInputTypes.WEEKLY, weekday: date.getDay() + 1, ...time }
  // iOS truncates the date to seconds, and rejects it when that has passed by the time of the native call.
  const fireSec = Math.ceil(Math.max(fireAt, now + MS_PER_SECOND) / MS_PER_SECOND)
  return { type: SchedulableTriggerInputTypes.DATE, date: fireSec * MS_PER_SECOND }
}

export function toExpoRequest(request: NotificationRequest, now: number): NotificationRequestInput {
  return {
    identifier: request.id,
    content: {
      title: request.title,
      body: request.body,
      sound: true,
      ...request.doneAction && { categoryIdentifier: DONE_ACTION_ID },
      // The platforms report a pending trigger in different forms, so the whole request is stored in `data`.
      data: { requestJson: JSON.stringify(request) },
    },
    trigger: { ...toExpoTrigger(request, now), channelId: request.channel },
  }
}

/**
 * Returns null for a notification that `toExpoRequest` did not create, such as one from an app extension.
 * A background task receives `data` unparsed, as `dataString`.
 */
export function parseNotificationContent(content: Pick<NotificationContent, 'data'> & { dataString?: string }) {
  const data = content.data ?? JSON.parse(content.dataString ?? '{}')
  return typeof data.requestJson === 'string' ? JSON.parse(data.requestJson) as NotificationRequest : null
}

/** A repeating request keeps its first `fireAt`, and a delivery can be late, even past midnight. */
function computeFiredAt({ fireAt, repeat }: NotificationRequest, deliveredAt: number): number {
  if (!repeat)
    return fireAt
  const dayOffset = getMinuteOfDay(deliveredAt) < getMinuteOfDay(fireAt) ? -1 : 0
  return toInstant(addDaysToDate(toLocalDate(deliveredAt), dayOffset), getMinuteOfDay(fireAt))
}

export function parseDonePress({ actionIdentifier, notification }: NotificationResponse): DonePress | null {
  const request = parseNotificationContent(notification.request.content)
  if (actionIdentifier !== DONE_ACTION_ID || !request?.doneAction)
    return null
  // iOS reports the date in seconds.
  const deliveredAt = notification.date * (Platform.OS === 'ios' ? MS_PER_SECOND : 1)
  return { action: request.doneAction, firedAt: computeFiredAt(request, deliveredAt) }
}
