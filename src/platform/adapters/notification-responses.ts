import type { NotificationResponse, NotificationTaskPayload } from 'expo-notifications'
import type { RouteTarget } from '@/config/routes'
import type { DonePress } from '@/platform/notifications'
import { addNotificationResponseReceivedListener, clearLastNotificationResponse, DEFAULT_ACTION_IDENTIFIER, dismissNotificationAsync, getLastNotificationResponse, registerTaskAsync } from 'expo-notifications'
import { defineTask } from 'expo-task-manager'
import { Platform } from 'react-native'
import { DONE_ACTION_ID, parseDonePress, parseNotificationContent } from './notification-mapping'

const DONE_TASK_NAME = 'daykeel-notification-done'

function subscribeToResponses(actionIdentifier: string, listener: (response: NotificationResponse) => void) {
  function handleResponse(response: NotificationResponse | null) {
    if (response?.actionIdentifier !== actionIdentifier)
      return
    clearLastNotificationResponse()
    listener(response)
  }

  handleResponse(getLastNotificationResponse())
  const subscription = addNotificationResponseReceivedListener(handleResponse)
  return () => subscription.remove()
}

export function subscribeToTaps(listener: (target: RouteTarget) => void) {
  return subscribeToResponses(DEFAULT_ACTION_IDENTIFIER, ({ notification }) => {
    const request = parseNotificationContent(notification.request.content)
    if (request)
      listener(request.target)
  })
}

async function reportDonePress(response: NotificationResponse, listener: (press: DonePress) => unknown) {
  const press = parseDonePress(response)
  if (!press)
    return
  await listener(press)
  // Android keeps a notification after a press of its button.
  await dismissNotificationAsync(response.notification.request.identifier)
}

export function subscribeToDonePresses(listener: (press: DonePress) => void) {
  return subscribeToResponses(DONE_ACTION_ID, response => void reportDonePress(response, listener))
}

/** Call at module scope: Android starts the JavaScript runtime for a press without mounting the app. */
export function registerDonePressTask(handlePress: (press: DonePress) => Promise<void>) {
  if (Platform.OS !== 'android')
    return
  defineTask<NotificationTaskPayload>(DONE_TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data)
      await reportDonePress(data, handlePress)
  })
  void registerTaskAsync(DONE_TASK_NAME)
}
