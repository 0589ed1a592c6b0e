import type { Notifications } from '@/platform/notifications'
import { once } from 'es-toolkit/function/once'
import * as ExpoNotifications from 'expo-notifications'
import { Platform } from 'react-native'
import { i18n } from '@/lib/i18n'
import { createPermission, toPermissionStatus } from '@/platform/permission'
import { DONE_ACTION_ID, parseNotificationContent, toExpoRequest } from './notification-mapping'
import { subscribeToDonePresses, subscribeToTaps } from './notification-responses'

/** Android shows its permission prompt only after a channel exists. iOS ignores these calls. */
async function createChannels() {
  for (const channel of ['timers', 'reminders', 'messages'] as const) {
    await ExpoNotifications.setNotificationChannelAsync(channel, {
      name: i18n.t(`notificationChannels.${channel}`),
      importance: ExpoNotifications.AndroidImportance.HIGH,
    })
  }
}

async function registerChannelsAndActions() {
  await createChannels()
  // On iOS, a press that does not open the app is lost when the app is not running.
  const options = { opensAppToForeground: Platform.OS === 'ios' }
  const doneButton = { identifier: DONE_ACTION_ID, buttonTitle: i18n.t('actions.done'), options }
  await ExpoNotifications.setNotificationCategoryAsync(DONE_ACTION_ID, [doneButton])
}

async function getPermissionStatus() {
  return toPermissionStatus(await ExpoNotifications.getPermissionsAsync())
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
  // Deferred until first use, when the language of their names is known.
  const ensureRegistration = once(registerChannelsAndActions)

  return {
    ...createPermission({
      getPermissionStatus,
      async requestPermission() {
        await ensureRegistration()
        return toPermissionStatus(await ExpoNotifications.requestPermissionsAsync())
      },
    }),
    async scheduleNotification(request) {
      if (await getPermissionStatus() !== 'granted')
        return
      await ensureRegistration()
      await ExpoNotifications.scheduleNotificationAsync(toExpoRequest(request, Date.now()))
    },
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    async deleteAllNotifications() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync()
      await ExpoNotifications.dismissAllNotificationsAsync()
    },
    async listPendingNotifications() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync()
      return requests.flatMap(request => parseNotificationContent(request.content) ?? [])
    },
    subscribeToTaps,
    subscribeToDonePresses,
  }
}
