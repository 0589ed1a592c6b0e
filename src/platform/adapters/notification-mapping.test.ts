import type { NotificationRequest } from '@/platform/notifications'
import { parseNotificationData, toExpoRequest } from './notification-mapping'

const request: NotificationRequest = {
  id: 'rest-timer',
  channel: 'timers',
  title: 'Rest is over',
  body: 'Time for your next set.',
  fireAt: 1_800_000_000_000,
  target: { name: 'ActiveWorkout' },
}

describe('notification mapping', () => {
  it('maps fireAt and channel to a date trigger', () => {
    expect(toExpoRequest(request).trigger).toEqual({ type: 'date', date: 1_800_000_000_000, channelId: 'timers' })
  })

  it('restores the request from the notification data', () => {
    expect(parseNotificationData(toExpoRequest(request).content.data)).toEqual(request)
  })

  it('returns null for data without requestJson', () => {
    expect(parseNotificationData({})).toBeNull()
  })
})
