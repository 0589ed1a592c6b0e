import type { NotificationRequest } from '@/platform/notifications'
import { DEFAULT_ACTION_IDENTIFIER } from 'expo-notifications'
import { toInstant } from '@/domain/date'
import { createExpoNotifications } from './expo-notifications'

const mockNative = {
  getPermissions: jest.fn(),
  requestPermissions: jest.fn(),
  schedule: jest.fn(),
  getLastResponse: jest.fn(),
  contentById: new Map<string, object>(),
}

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }))
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: () => mockNative.getPermissions(),
  requestPermissionsAsync: () => mockNative.requestPermissions(),
}))
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  async scheduleNotificationAsync(id: string, content: object, trigger: object) {
    await mockNative.schedule(trigger)
    mockNative.contentById.set(id, content)
  },
  cancelScheduledNotificationAsync: async (id: string) => mockNative.contentById.delete(id),
  getAllScheduledNotificationsAsync: async () => [...mockNative.contentById.values()].map(content => ({ content })),
}))
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationsEmitterModule').default,
  getLastNotificationResponse: () => mockNative.getLastResponse(),
  clearLastNotificationResponse() {},
}))

const GRANTED = { granted: true, canAskAgain: true }
const DENIED = { granted: false, canAskAgain: false }
const request: NotificationRequest = {
  id: 'reminder',
  channel: 'reminders',
  title: 'Read',
  body: '',
  // A Tuesday.
  fireAt: toInstant('2099-01-13', 22 * 60),
  target: { name: 'Tabs' },
  doneAction: { kind: 'habit', itemId: 'read' },
}
const notifications = createExpoNotifications()

beforeEach(() => {
  // The library logs that iOS has no channels.
  jest.spyOn(console, 'debug').mockImplementation()
  mockNative.contentById.clear()
  mockNative.schedule.mockReset()
  mockNative.getPermissions.mockResolvedValue(GRANTED)
  mockNative.requestPermissions.mockResolvedValue(DENIED)
})

function setLaunchResponse(actionIdentifier: string, launchRequest: NotificationRequest, deliveredAt: number) {
  const content = { data: { requestJson: JSON.stringify(launchRequest) } }
  const notification = { date: deliveredAt / 1000, request: { identifier: launchRequest.id, content } }
  mockNative.getLastResponse.mockReturnValue({ actionIdentifier, notification })
}

describe('permission', () => {
  it('is not requested again once it is granted', async () => {
    expect(await notifications.requestPermission()).toBe('granted')
  })

  it('is needed to schedule', async () => {
    mockNative.getPermissions.mockResolvedValueOnce(DENIED)

    await notifications.scheduleNotification({ ...request, id: 'while-denied' })
    await notifications.scheduleNotification(request)

    expect(await notifications.listPendingNotifications()).toEqual([request])
  })
})

describe('scheduling', () => {
  it.each([
    ['rounds a date up to a second', { fireAt: request.fireAt + 1 }, { type: 'date', timestamp: request.fireAt + 1000 }],
    ['repeats daily at the local time', { repeat: 'daily' }, { type: 'daily', hour: 22, minute: 0 }],
    ['numbers weekdays from Sunday as 1', { repeat: 'weekly' }, { type: 'weekly', weekday: 3, hour: 22 }],
  ] as const)('%s', async (_description, overrides, expectedTrigger) => {
    await notifications.scheduleNotification({ ...request, ...overrides })

    expect(mockNative.schedule).toHaveBeenCalledWith(expect.objectContaining(expectedTrigger))
  })

  it('cancels one request', async () => {
    await notifications.scheduleNotification(request)
    await notifications.scheduleNotification({ ...request, id: 'cancelled' })

    await notifications.cancelNotification('cancelled')

    expect(await notifications.listPendingNotifications()).toEqual([request])
  })

  it('rejects when the system refuses', async () => {
    mockNative.schedule.mockRejectedValue(new Error('Failed to schedule'))

    await expect(notifications.scheduleNotification(request)).rejects.toThrow('Failed to schedule')
  })
})

describe('the response that launched the app', () => {
  it('reports the target of a tap', () => {
    const handleTap = jest.fn()
    setLaunchResponse(DEFAULT_ACTION_IDENTIFIER, request, request.fireAt)

    notifications.subscribeToTaps(handleTap)()

    expect(handleTap).toHaveBeenCalledWith({ name: 'Tabs' })
  })

  it('dates Done on a repeating reminder by its trigger, even when it was delivered after midnight', () => {
    const handlePress = jest.fn()
    setLaunchResponse('done', { ...request, repeat: 'daily' }, toInstant('2099-01-21', 10))

    notifications.subscribeToDonePresses(handlePress)()

    expect(handlePress).toHaveBeenCalledWith({ action: request.doneAction, firedAt: toInstant('2099-01-20', 22 * 60) })
  })
})
