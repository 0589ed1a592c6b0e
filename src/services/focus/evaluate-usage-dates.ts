import type { SqlExecutor } from '@/db/database'
import type { LocalDate } from '@/domain/date'
import type { AppGroup } from '@/domain/focus/app-group'
import type { UsageReport } from '@/domain/focus/day-result'
import { groupBy } from 'es-toolkit/array/groupBy'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { listAppGroups, updateAppGroup } from '@/db/focus/app-groups'
import { deletePassedResultsFrom, listResultsBefore, listUsageDays, upsertUsageDays } from '@/db/focus/usage-days'
import { listDates, MS_PER_MINUTE, toLocalDate } from '@/domain/date'
import { getUsageDay, IGNORE_DURATION_MIN } from '@/domain/focus/app-group'
import { computeStreaks, evaluateUsageDay } from '@/domain/focus/day-result'

/** After the clock has moved back, today and later dates are no longer complete. */
async function revertFutureDates(transaction: SqlExecutor, group: AppGroup, now: number): Promise<AppGroup> {
  const todayDate = toLocalDate(now)
  if (group.firstUnevaluatedDate <= todayDate)
    return group
  await deletePassedResultsFrom(transaction, group.id, todayDate)
  return {
    ...group,
    ...computeStreaks({ streak: 0, bestStreak: 0 }, await listResultsBefore(transaction, group.id, todayDate)),
    firstUnevaluatedDate: toLocalDate(Math.max(now, group.createdAt)),
  }
}

async function evaluateGroupDates(transaction: SqlExecutor, group: AppGroup, report: UsageReport, todayDate: LocalDate) {
  if (group.firstUnevaluatedDate > todayDate)
    return group
  const range = { startDate: group.firstUnevaluatedDate, endDate: todayDate }
  const storedDaysByDate = groupBy(await listUsageDays(transaction, range), day => day.date)
  const previousDays = listDates(range).map(date => getUsageDay(storedDaysByDate[date] ?? [], group.id, date))
  const days = previousDays.map(day => evaluateUsageDay(group, day, report, todayDate))
  await upsertUsageDays(transaction, days.filter((day, index) => !isEqual(day, previousDays[index])))
  return { ...group, ...computeStreaks(group, days.slice(0, -1)), firstUnevaluatedDate: todayDate }
}

function applyDueChange(group: AppGroup, todayDate: LocalDate): AppGroup {
  const { pendingChange } = group
  return pendingChange && pendingChange.startDate <= todayDate
    ? { ...group, restriction: pendingChange.restriction, pendingChange: null }
    : group
}

/** Keeps a clock that has moved back from extending an unlock. */
function clampUnlocks(group: AppGroup, now: number): AppGroup {
  const clampEnd = (endAt: number | null, durationMin: number) => endAt && Math.min(endAt, now + durationMin * MS_PER_MINUTE)
  return {
    ...group,
    unlockedUntil: clampEnd(group.unlockedUntil, group.restriction.unlockMin),
    ignoredUntil: clampEnd(group.ignoredUntil, IGNORE_DURATION_MIN),
  }
}

/** Brings every group up to `now`: stores its use and results, extends its streaks and applies a deferred edit. */
export async function evaluateUsageDates(transaction: SqlExecutor, report: UsageReport, now: number) {
  const todayDate = toLocalDate(now)
  for (const storedGroup of await listAppGroups(transaction)) {
    const revertedGroup = await revertFutureDates(transaction, storedGroup, now)
    const evaluatedGroup = await evaluateGroupDates(transaction, revertedGroup, report, todayDate)
    const group = clampUnlocks(applyDueChange(evaluatedGroup, todayDate), now)
    if (!isEqual(group, storedGroup))
      await updateAppGroup(transaction, group)
  }
}
