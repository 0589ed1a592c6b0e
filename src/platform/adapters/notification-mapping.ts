import type { NotificationRequestInput } from 'expo-notifications'
import type { NotificationRequest } from '@/platform/notifications'
import { SchedulableTriggerInputTypes } from 'expo-notifications'

export function toExpoRequest(request: NotificationRequest): NotificationRequestInput {
  return {
    identifier: request.id,
    // The platforms report a pending trigger in different forms, so the whole request travels in `data`.
    content: { title: request.title, body: request.body, sound: true, data: { requestJson: JSON.stringify(request) } },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: request.fireAt, channelId: request.channel },
  }
}

/** Returns null for a notification that `toExpoRequest` did not create, such as one from an app extension. */
export function parseNotificationData(data: Record<string, unknown> | undefined): NotificationRequest | null {
  return typeof data?.requestJson === 'string' ? JSON.parse(data.requestJson) : null
}
