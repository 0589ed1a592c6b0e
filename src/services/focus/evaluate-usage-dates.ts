import type { SqlExecutor } from '@/db/database'
import type { LocalDate } from '@/domain/date'
import type { AppGroup } from '@/domain/focus/app-group'
import type { ClockChange } from '@/domain/focus/clock-change'
import type { UsageReport } from '@/domain/focus/day-result'
import { groupBy } from 'es-toolkit/array/groupBy'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { listAppGroupOverviews, listAppGroups, updateAppGroup } from '@/db/focus/app-groups'
import { deleteUnusedDaysAfter, listResultsBefore, listUsageDays, upsertTotalMinutes, upsertUsageDays } from '@/db/focus/usage-days'
import { countDaysBetween, listDates, toLocalDate } from '@/domain/date'
import { getUsageDay } from '@/domain/focus/app-group'
import { computeStreaks, evaluateUsageDay } from '@/domain/focus/day-result'
import { applyDueChange, planRestrictionChange, revertFutureChanges } from '@/domain/focus/restriction-change'
import { clampUnlocks } from '@/domain/focus/unlock'

// Native code keeps this many dates of use. A longer interval between two evaluations is treated as a clock error.
const MAX_CATCH_UP_DAY_COUNT = 90

/**
 * Continues from today after the clock has moved back, or implausibly far forward. The skipped dates get no result, and
 * the streaks are rebuilt from the stored results.
 */
async function applyClockJump(transaction: SqlExecutor, group: AppGroup, now: number): Promise<AppGroup> {
  const todayDate = toLocalDate(now)
  const elapsedDayCount = countDaysBetween(group.firstUnevaluatedDate, todayDate)
  if (elapsedDayCount >= 0 && elapsedDayCount <= MAX_CATCH_UP_DAY_COUNT)
    return group
  // After a longer jump back the results stay, because the jump that corrects the clock would not recreate them.
  if (Math.abs(elapsedDayCount) <= MAX_CATCH_UP_DAY_COUNT)
    await deleteUnusedDaysAfter(transaction, group.id, todayDate)
  const createdAt = countDaysBetween(todayDate, toLocalDate(group.createdAt)) > MAX_CATCH_UP_DAY_COUNT ? now : group.createdAt
  return {
    ...revertFutureChanges(group, todayDate),
    ...computeStreaks({ streak: 0, bestStreak: 0 }, await listResultsBefore(transaction, group.id, todayDate)),
    createdAt,
    firstUnevaluatedDate: toLocalDate(Math.max(now, createdAt)),
  }
}

/** Stores and returns the group's days from its first unevaluated date. The last one is today. */
async function evaluateGroupDays(transaction: SqlExecutor, group: AppGroup, report: UsageReport, todayDate: LocalDate) {
  const range = { startDate: group.firstUnevaluatedDate < todayDate ? group.firstUnevaluatedDate : todayDate, endDate: todayDate }
  const storedDaysByDate = groupBy(await listUsageDays(transaction, range), day => day.date)
  const previousDays = listDates(range).map(date => getUsageDay(storedDaysByDate[date] ?? [], group.id, date))
  const days = previousDays.map(day => evaluateUsageDay(group, day, report, todayDate))
  await upsertUsageDays(transaction, days.filter((day, index) => !isEqual(day, previousDays[index])))
  return days
}

async function evaluateGroup(transaction: SqlExecutor, storedGroup: AppGroup, report: UsageReport, now: number) {
  const todayDate = toLocalDate(now)
  const group = await applyClockJump(transaction, storedGroup, now)
  const days = await evaluateGroupDays(transaction, group, report, todayDate)
  const completedDays = days.slice(0, -1)
  const evaluatedGroup = completedDays.length === 0
    ? group
    : { ...group, ...computeStreaks(group, completedDays), firstUnevaluatedDate: todayDate }
  return clampUnlocks(applyDueChange(evaluatedGroup, todayDate), days.at(-1)!, now)
}

/** Brings every group up to `now`: stores its use and results, extends its streaks and applies a deferred edit. */
export async function evaluateUsageDates(transaction: SqlExecutor, report: UsageReport, now: number) {
  const storedGroups = await listAppGroups(transaction)
  for (const storedGroup of storedGroups) {
    const group = await evaluateGroup(transaction, storedGroup, report, now)
    if (!isEqual(group, storedGroup))
      await updateAppGroup(transaction, group)
  }
  // The groups' measurements are included, because an estimated total can lag behind one of them.
  const todayDate = toLocalDate(now)
  const measurements = report.measurements
    .filter(({ date }) => date === todayDate || storedGroups.some(group => date >= group.firstUnevaluatedDate))
  if (measurements.length > 0)
    await upsertTotalMinutes(transaction, measurements)
}

/** Starts every deferred edit tomorrow, also one that the changed clock has made due. Call it after `evaluateUsageDates`. */
export async function rescheduleDeferredEdits(transaction: SqlExecutor, { lastUnaffectedDate }: ClockChange, now: number) {
  for (const overview of await listAppGroupOverviews(transaction, toLocalDate(now))) {
    const group = revertFutureChanges(overview, lastUnaffectedDate)
    if (group.pendingChange) {
      const change = planRestrictionChange(group.restriction, group.pendingChange.restriction, overview.today)
      await updateAppGroup(transaction, { ...group, ...change })
    }
  }
}
