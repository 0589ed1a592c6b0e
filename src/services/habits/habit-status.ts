import type { SqlExecutor } from '@/db/database'
import type { HabitCalendar, HabitCheckpoint, HabitStatus, StoredHabit } from '@/domain/habits/habit'
import type { ServiceContext } from '@/services/dependencies'
import { Mutex } from 'async-mutex'
import { compact } from 'es-toolkit/array/compact'
import { maxBy } from 'es-toolkit/array/maxBy'
import { sumBy } from 'es-toolkit/math/sumBy'
import { delay } from 'es-toolkit/promise/delay'
import { listHabitCheckpoints, upsertHabitCheckpoints } from '@/db/habits/habit-checkpoints'
import { getHabitRecords, listHabitRecords } from '@/db/habits/habit-records'
import { findHabit, listHabits } from '@/db/habits/habits'
import { getFirstDate, HEAT_MAP_DAY_COUNT } from '@/domain/habits/habit'
import { computeHabitStatus } from '@/domain/habits/habit-status'
import { formatDayIndex, getPeriodBoundary, listRuleSpans, toDayIndex } from '@/domain/habits/period'
import { advanceHabitCheckpoint, INITIAL_CHECKPOINT } from '@/domain/habits/streak'
import { getTodayDate, getWeekStartsOn } from '@/services/calendar'

/** A correction within this many days leaves the checkpoint valid. */
const CHECKPOINT_AGE_DAY_COUNT = 7

/** The most days of history that are evaluated without yielding to the UI. */
const BATCH_DAY_COUNT = 2000

// Without it, concurrent callers would run their batches back to back, with no yield in between.
const listMutex = new Mutex()

interface CheckpointPlan {
  habit: StoredHabit
  startCheckpoint: HabitCheckpoint
  /** The day index of an up-to-date checkpoint. */
  targetIndex: number
  isUpToDate: boolean
  /** The days of the habit's history between `startCheckpoint` and `targetIndex`. */
  pendingDayCount: number
}

export function getHabitCalendar(context: ServiceContext): HabitCalendar {
  return { todayDate: getTodayDate(context), weekStartsOn: getWeekStartsOn(context) }
}

function planCheckpoint(habit: StoredHabit, checkpoint: HabitCheckpoint | undefined, calendar: HabitCalendar): CheckpointPlan {
  const latestIndex = toDayIndex(calendar.todayDate) - CHECKPOINT_AGE_DAY_COUNT
  const targetIndex = getPeriodBoundary(listRuleSpans(habit), latestIndex, calendar.weekStartsOn)
  // The clock can have moved back since the checkpoint was stored.
  const startCheckpoint = checkpoint && toDayIndex(checkpoint.date) <= targetIndex ? checkpoint : INITIAL_CHECKPOINT
  const startIndex = toDayIndex(startCheckpoint.date)
  const pendingDayCount = Math.max(0, targetIndex - Math.max(startIndex, toDayIndex(getFirstDate(habit))))
  return { habit, startCheckpoint, targetIndex, isUpToDate: startIndex === targetIndex, pendingDayCount }
}

/** Advances one habit's checkpoint by up to `BATCH_DAY_COUNT` days. */
async function advanceOneBatch(transaction: SqlExecutor, plan: CheckpointPlan, calendar: HabitCalendar) {
  const { habit, startCheckpoint, targetIndex, pendingDayCount } = plan
  const latestIndex = targetIndex - Math.max(0, pendingDayCount - BATCH_DAY_COUNT)
  const endIndex = getPeriodBoundary(listRuleSpans(habit), latestIndex, calendar.weekStartsOn)
  const dateRange = { startDate: startCheckpoint.date, endDate: formatDayIndex(endIndex) }
  const records = await getHabitRecords(transaction, habit.id, dateRange)
  const checkpoint = advanceHabitCheckpoint({ habit, ...records, ...calendar }, startCheckpoint, endIndex)
  await upsertHabitCheckpoints(transaction, [{ id: habit.id, checkpoint }], calendar.weekStartsOn)
}

/** Reads only the records of the heat map and those since each stored checkpoint, and brings that checkpoint up to date. */
async function loadPlannedStatuses(transaction: SqlExecutor, plans: CheckpointPlan[], calendar: HabitCalendar) {
  const { todayDate, weekStartsOn } = calendar
  const heatMapDate = formatDayIndex(toDayIndex(todayDate) + 1 - HEAT_MAP_DAY_COUNT)
  const starts = plans.map(({ habit, startCheckpoint: { date } }) => (
    { habitId: habit.id, startDate: date < heatMapDate ? date : heatMapDate }
  ))
  const records = await listHabitRecords(transaction, starts, todayDate)

  const statuses = plans.map(({ habit, startCheckpoint, targetIndex, isUpToDate }, planIndex) => {
    const { habitLogs, skips } = records[planIndex]!
    if (isUpToDate)
      return computeHabitStatus({ habit, habitLogs, skips, checkpoint: startCheckpoint }, calendar)
    const checkpoint = advanceHabitCheckpoint({ habit, habitLogs, skips, ...calendar }, startCheckpoint, targetIndex)
    const recentLogs = habitLogs.filter(log => log.date >= checkpoint.date || log.date >= heatMapDate)
    return computeHabitStatus({ habit, habitLogs: recentLogs, skips, checkpoint }, calendar)
  })
  const advancedStatuses = statuses.filter((_status, planIndex) => !plans[planIndex]!.isUpToDate)
  await upsertHabitCheckpoints(transaction, advancedStatuses, weekStartsOn)
  return statuses
}

/** While more than one batch of history is pending, as after a restore, stores one batch and yields to the UI. */
async function loadStatuses(
  context: ServiceContext,
  selectHabits: (transaction: SqlExecutor) => Promise<StoredHabit[]>,
): Promise<HabitStatus[]> {
  const calendar = getHabitCalendar(context)
  const statuses = await context.database.runTransaction(async (transaction) => {
    const checkpoints = await listHabitCheckpoints(transaction, calendar.weekStartsOn)
    const plans = (await selectHabits(transaction)).map(habit => planCheckpoint(habit, checkpoints.get(habit.id), calendar))
    if (sumBy(plans, plan => plan.pendingDayCount) <= BATCH_DAY_COUNT)
      return loadPlannedStatuses(transaction, plans, calendar)
    await advanceOneBatch(transaction, maxBy(plans, plan => plan.pendingDayCount)!, calendar)
    return null
  })
  if (statuses)
    return statuses
  await delay(1)
  return loadStatuses(context, selectHabits)
}

/** Every habit and anti-habit that is not archived, in the user's order. */
export function loadHabitStatuses(context: ServiceContext): Promise<HabitStatus[]> {
  return listMutex.runExclusive(() => loadStatuses(context, transaction => listHabits(transaction, { isArchived: false })))
}

export async function findHabitStatus(context: ServiceContext, habitId: string): Promise<HabitStatus | null> {
  const [status] = await loadStatuses(context, async transaction => compact([await findHabit(transaction, habitId)]))
  return status ?? null
}
