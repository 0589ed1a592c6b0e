import type { Reminder, RepeatInterval } from './reminder'
import { groupBy } from 'es-toolkit/array/groupBy'
import { MS_PER_DAY } from '@/domain/date'

const DAY_COUNT_BY_INTERVAL = { daily: 1, weekly: 7 }

export interface ReminderTrigger {
  reminder: Reminder
  fireAt: number
  repeat?: RepeatInterval
}

/** The local date and time as a number that DST does not affect. */
function toWallTime(instant: number): number {
  return instant - new Date(instant).getTimezoneOffset() * 60_000
}

/** A repeating trigger has no start date and skips nothing, so `wallTimes` must start at its next occurrence. */
function canRepeat(wallTimes: readonly number[], repeat: RepeatInterval, wallNow: number): boolean {
  const intervalMs = DAY_COUNT_BY_INTERVAL[repeat] * MS_PER_DAY
  const [firstTime = Infinity] = wallTimes
  return wallTimes.length > 1
    && firstTime - intervalMs <= wallNow
    && wallTimes.every((wallTime, index) => wallTime === firstTime + index * intervalMs)
}

function listTriggers(reminder: Reminder, now: number): ReminderTrigger[] {
  const triggers: ReminderTrigger[] = []
  let remainingTimes = reminder.fireTimes.filter(fireAt => fireAt > now).map(fireAt => ({ fireAt, wallTime: toWallTime(fireAt) }))
  const repeats: RepeatInterval[] = reminder.isEndless ? ['daily', 'weekly'] : []
  for (const repeat of repeats) {
    const groups = groupBy(remainingTimes, ({ wallTime }) => wallTime % (DAY_COUNT_BY_INTERVAL[repeat] * MS_PER_DAY))
    remainingTimes = []
    for (const group of Object.values(groups)) {
      if (canRepeat(group.map(time => time.wallTime), repeat, toWallTime(now)))
        triggers.push({ reminder, fireAt: group[0]!.fireAt, repeat })
      else
        remainingTimes.push(...group)
    }
  }
  return [...triggers, ...remainingTimes.map(({ fireAt }) => ({ reminder, fireAt }))]
}

/**
 * Returns the triggers that cover the future of `reminders`, nearest first. They repeat where a reminder allows it,
 * because the app may not run again before single triggers are used up.
 */
export function listReminderTriggers(reminders: readonly Reminder[], now: number): ReminderTrigger[] {
  return reminders.flatMap(reminder => listTriggers(reminder, now)).sort((first, second) => first.fireAt - second.fireAt)
}
