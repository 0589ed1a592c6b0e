import type { RouteTarget } from '@/config/routes'
import type { Notifications } from '@/platform/notifications'
import * as ExpoNotifications from 'expo-notifications'
import { i18n } from '@/lib/i18n'
import { toPermissionStatus } from '@/platform/permission'
import { parseNotificationData, toExpoRequest } from './notification-mapping'

/** Android shows its permission prompt only after a channel exists. iOS ignores these calls. */
async function createChannels() {
  for (const channel of ['timers', 'reminders', 'messages'] as const) {
    await ExpoNotifications.setNotificationChannelAsync(channel, {
      name: i18n.t(`notificationChannels.${channel}`),
      importance: ExpoNotifications.AndroidImportance.HIGH,
    })
  }
}

async function getPermissionStatus() {
  return toPermissionStatus(await ExpoNotifications.getPermissionsAsync())
}

function subscribeToTaps(listener: (target: RouteTarget) => void) {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null) {
    const request = parseNotificationData(response?.notification.request.content.data)
    ExpoNotifications.clearLastNotificationResponse()
    if (request)
      listener(request.target)
  }

  handleResponse(ExpoNotifications.getLastNotificationResponse())
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse)
  return () => subscription.remove()
}

export function createExpoNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })
  // Deferred until first use, when the language of the channel names is known.
  let channelCreation: Promise<void> | undefined
  const ensureChannels = () => channelCreation ??= createChannels()

  return {
    getPermissionStatus,
    async requestPermission() {
      await ensureChannels()
      return toPermissionStatus(await ExpoNotifications.requestPermissionsAsync())
    },
    async scheduleNotification(request) {
      if (await getPermissionStatus() !== 'granted')
        return
      await ensureChannels()
      await ExpoNotifications.scheduleNotificationAsync(toExpoRequest(request))
    },
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    async deleteAllNotifications() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync()
      await ExpoNotifications.dismissAllNotificationsAsync()
    },
    async listPendingNotifications() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync()
      return requests.flatMap(request => parseNotificationData(request.content.data) ?? [])
    },
    subscribeToTaps,
  }
}
