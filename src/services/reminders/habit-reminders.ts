import type { HabitCalendar, HabitStatus } from '@/domain/habits/habit'
import type { Reminder } from '@/domain/reminders/reminder'
import type { ServiceContext } from '@/services/dependencies'
import { minutesInDay } from 'date-fns/constants'
import { countDaysBetween, getWeekday, toInstant } from '@/domain/date'
import { isScheduledWeekday } from '@/domain/habits/habit'
import { getPeriodRange } from '@/domain/habits/period'
import { MAX_REMINDER_COUNT } from '@/domain/reminders/reminder'
import { i18n } from '@/lib/i18n'
import { getHabitCalendar, loadHabitStatuses } from '@/services/habits/habit-status'

/** Returns 0 when the habit still needs a reminder today. */
function countDaysUntilDue(status: HabitStatus, { todayDate, weekStartsOn }: HabitCalendar): number {
  const { habit: { period }, isPeriodMet, todayCount } = status
  if (isPeriodMet)
    return countDaysBetween(todayDate, getPeriodRange(period, todayDate, weekStartsOn).endDate) + 1
  return period !== 'daily' && todayCount > 0 ? 1 : 0
}

function listFireTimes(status: HabitStatus, reminderMinute: number, calendar: HabitCalendar): number[] {
  const todayWeekday = getWeekday(calendar.todayDate)
  const fireTimes: number[] = []
  // One more than the limit, because today's time may have passed.
  for (let dayOffset = countDaysUntilDue(status, calendar); fireTimes.length <= MAX_REMINDER_COUNT; dayOffset++) {
    if (isScheduledWeekday(status.habit, (todayWeekday + dayOffset) % 7))
      fireTimes.push(toInstant(calendar.todayDate, dayOffset * minutesInDay + reminderMinute))
  }
  return fireTimes
}

export async function listHabitReminders(context: ServiceContext): Promise<Reminder[]> {
  const calendar = getHabitCalendar(context)
  const statuses = await loadHabitStatuses(context)
  return statuses.flatMap((status): Reminder[] => {
    const { id, name, kind, reminderMinute } = status.habit
    if (reminderMinute === null)
      return []
    return [{
      itemId: id,
      title: name,
      getBody: () => i18n.t(`reminderBodies.${kind}`, { ns: 'habits' }),
      fireTimes: listFireTimes(status, reminderMinute, calendar),
      isEndless: true,
      target: { name: 'HabitDetail', params: { habitId: id } },
      doneAction: kind === 'habit' ? { kind: 'habit', itemId: id } : undefined,
    }]
  })
}
