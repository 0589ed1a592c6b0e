import type { ServiceContext } from '@/services/dependencies'
import { ignoreRequestFailure } from '@/api/api-error'
import { listUnnotifiedThreads, updateThreadNotified } from '@/db/chat/threads'
import { i18n } from '@/lib/i18n'
import { syncChat } from './sync-chat'

/** A request's time must still be in the future when the system receives it. */
const NOTIFICATION_DELAY_MS = 5000

/** For the background task: downloads new messages, and posts one notification for each chat that has unread ones. */
export async function notifyNewMessages(context: ServiceContext) {
  const { clock, database, notifications, sessionStore } = context
  if (!sessionStore.getState().session)
    return
  await syncChat(context).catch(ignoreRequestFailure)
  for (const { id: threadId, friendName, unreadCount } of await listUnnotifiedThreads(database)) {
    await notifications.scheduleNotification({
      id: `chat:${threadId}`,
      channel: 'messages',
      title: friendName,
      body: i18n.t('pending.messages', { ns: 'auth', count: unreadCount }),
      fireAt: clock.getNow() + NOTIFICATION_DELAY_MS,
      target: { name: 'Chat', params: { threadId } },
    })
    await updateThreadNotified(database, threadId)
  }
}
