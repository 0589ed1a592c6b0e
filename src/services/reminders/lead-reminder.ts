import type { RouteTarget } from '@/config/routes'
import type { Reminder } from '@/domain/reminders/reminder'
import type { ServiceContext } from '@/services/dependencies'
import { toLocalDate } from '@/domain/date'
import { subtractReminderLead } from '@/domain/reminders/reminder'
import { getFormatters } from '@/services/formatters'

interface ScheduledItem {
  id: string
  title: string
  dueAt: number
  isAllDay?: boolean
  reminderLeadMin: number | null
  target: RouteTarget
}

/** A reminder before `item`, whose body gives the due time relative to the delivery. */
export function createLeadReminder(context: ServiceContext, item: ScheduledItem): Reminder | null {
  const { id, title, dueAt, isAllDay, reminderLeadMin, target } = item
  if (reminderLeadMin === null)
    return null
  const fireAt = subtractReminderLead(dueAt, reminderLeadMin)

  function getBody() {
    const { formatRelativeDate, formatTime } = getFormatters(context)
    const dateText = formatRelativeDate(toLocalDate(dueAt), toLocalDate(fireAt))
    return isAllDay ? dateText : `${dateText}, ${formatTime(dueAt)}`
  }

  return { itemId: id, title, getBody, fireTimes: [fireAt], target }
}
