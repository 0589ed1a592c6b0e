import type { HabitCalendar, HabitStatus } from '@/domain/habits/habit'
import type { Reminder } from '@/domain/reminders/reminder'
import type { ServiceContext } from '@/services/dependencies'
import { minutesInDay } from 'date-fns/constants'
import { toInstant } from '@/domain/date'
import { isScheduledWeekday } from '@/domain/habits/habit'
import { getCalendarSpan, getIndexWeekday, toDayIndex, toDaySpan } from '@/domain/habits/period'
import { MAX_REMINDER_COUNT } from '@/domain/reminders/reminder'
import { i18n } from '@/lib/i18n'
import { getHabitCalendar, loadHabitStatuses } from '@/services/habits/habit-status'

function getFirstDueIndex(status: HabitStatus, { todayDate, weekStartsOn }: HabitCalendar): number {
  const { habit: { period }, isPeriodMet, todayCount } = status
  const todayIndex = toDayIndex(todayDate)
  if (isPeriodMet)
    return getCalendarSpan(period, todayIndex, weekStartsOn).endIndex
  return period !== 'daily' && todayCount > 0 ? todayIndex + 1 : todayIndex
}

/** The next days on which the habit reminds, as offsets from today. */
function listDueDayOffsets(status: HabitStatus, calendar: HabitCalendar): number[] {
  const todayIndex = toDayIndex(calendar.todayDate)
  const skipSpans = status.skips.filter(skip => skip.endDate >= calendar.todayDate).map(toDaySpan)
  const findSkipSpan = (dayIndex: number) => skipSpans.find(span => span.startIndex <= dayIndex && dayIndex < span.endIndex)
  const dayOffsets: number[] = []
  let dayIndex = getFirstDueIndex(status, calendar)
  // One more than the limit, because today's time may have passed.
  while (dayOffsets.length <= MAX_REMINDER_COUNT) {
    const skipSpan = findSkipSpan(dayIndex)
    if (!skipSpan && isScheduledWeekday(status.habit, getIndexWeekday(dayIndex)))
      dayOffsets.push(dayIndex - todayIndex)
    dayIndex = skipSpan?.endIndex ?? dayIndex + 1
  }
  return dayOffsets
}

export async function listHabitReminders(context: ServiceContext): Promise<Reminder[]> {
  const calendar = getHabitCalendar(context)
  const statuses = await loadHabitStatuses(context)
  return statuses.filter(status => status.habit.reminderMinutes.length > 0).flatMap((status) => {
    const { id, name, kind, reminderMinutes } = status.habit
    const dayOffsets = listDueDayOffsets(status, calendar)
    return reminderMinutes.map((reminderMinute): Reminder => ({
      itemId: id,
      title: name,
      getBody: () => i18n.t(`reminderBodies.${kind}`, { ns: 'habits' }),
      fireTimes: dayOffsets.map(dayOffset => toInstant(calendar.todayDate, dayOffset * minutesInDay + reminderMinute)),
      isEndless: true,
      target: { name: 'HabitDetail', params: { habitId: id } },
      doneAction: kind === 'habit' ? { kind: 'habit', itemId: id } : undefined,
    }))
  })
}
