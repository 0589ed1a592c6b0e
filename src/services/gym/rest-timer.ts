import type { ServiceContext } from '@/services/dependencies'
import { Mutex } from 'async-mutex'
import { findActiveSession } from '@/db/gym/workouts'
import { i18n } from '@/lib/i18n'

const REST_NOTIFICATION_ID = 'rest-timer'

// Without it, a slow schedule call could complete after the cancel call that follows it.
const syncMutex = new Mutex()

/** Schedules the notification for the stored rest deadline, or cancels it when no rest is running. */
export function syncRestNotification({ database, notifications, clock }: ServiceContext): Promise<void> {
  return syncMutex.runExclusive(async () => {
    const restEndsAt = (await findActiveSession(database))?.restEndsAt ?? 0
    if (restEndsAt <= clock.getNow())
      return notifications.cancelNotification(REST_NOTIFICATION_ID)
    return notifications.scheduleNotification({
      id: REST_NOTIFICATION_ID,
      channel: 'timers',
      title: i18n.t('rest.notificationTitle', { ns: 'gym' }),
      body: i18n.t('rest.notificationBody', { ns: 'gym' }),
      fireAt: restEndsAt,
      target: { name: 'ActiveWorkout' },
    })
  })
}
