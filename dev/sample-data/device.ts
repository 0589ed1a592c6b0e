import type { ServiceContext } from '@/services/dependencies'
import { listCalendarChoices, setCalendarShown } from '@/services/agenda/device-calendars'
import { syncReminders } from '@/services/reminders/sync-reminders'
import { enableAutomaticBackup } from '@/services/settings/automatic-backup'

/** Turns on the features whose state belongs to the phone and is not exported. Call it after `loadSampleData`. */
export async function loadDeviceSamples(context: ServiceContext) {
  await context.notifications.requestPermission()
  await syncReminders(context)
  await context.deviceCalendars.requestPermission()
  for (const calendar of await listCalendarChoices(context))
    await setCalendarShown(context, { ...calendar, isShown: true })
  await enableAutomaticBackup(context)
}
