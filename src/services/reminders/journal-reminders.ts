import type { Reminder } from '@/domain/reminders/reminder'
import type { ServiceContext } from '@/services/dependencies'
import { minutesInDay } from 'date-fns/constants'
import { range } from 'es-toolkit/math/range'
import { listDailyMoods } from '@/db/journal/entries'
import { toInstant } from '@/domain/date'
import { MAX_REMINDER_COUNT } from '@/domain/reminders/reminder'
import { i18n } from '@/lib/i18n'
import { getTodayDate } from '@/services/calendar'

/** Reminds on every day that has no entry yet. */
export async function listJournalReminders(context: ServiceContext): Promise<Reminder[]> {
  const { journalReminderMinute } = context.settingsStore.getState()
  if (journalReminderMinute === null)
    return []
  const todayDate = getTodayDate(context)
  const todayMoods = await listDailyMoods(context.database, { startDate: todayDate, endDate: todayDate })
  const dayOffsets = range(todayMoods.length > 0 ? 1 : 0, MAX_REMINDER_COUNT + 1)
  return [{
    itemId: 'journal',
    title: i18n.t('areas.journal'),
    getBody: () => i18n.t('reminder.body', { ns: 'journal' }),
    fireTimes: dayOffsets.map(dayOffset => toInstant(todayDate, dayOffset * minutesInDay + journalReminderMinute)),
    isEndless: true,
    target: { name: 'Journal' },
  }]
}
