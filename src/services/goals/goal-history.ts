import type { SqlExecutor } from '@/db/database'
import type { SummedSource } from '@/db/goals/goal-history'
import type { LocalDate } from '@/domain/date'
import type { Goal, GoalValue } from '@/domain/goals/goal'
import { round } from 'es-toolkit/math/round'
import { listGoalValues, listSourceAmounts } from '@/db/goals/goal-history'
import { listDailyValues } from '@/db/measurements/measurements'
import { MS_PER_HOUR, toInstant, toLocalDate } from '@/domain/date'
import { convertFromKg, convertFromMeters } from '@/domain/units'

const CONVERTER_BY_SOURCE: Record<SummedSource, (amount: number, unit: string) => number> = {
  workouts: workoutCount => workoutCount,
  cardio: (distanceM, unit) => convertFromMeters(distanceM, unit === 'mi' ? 'mi' : 'km'),
  study: focusMs => focusMs / MS_PER_HOUR,
}

/** Oldest first, in the goal's own unit. A goal with a source reads it from that source's records. */
export async function loadGoalHistory(executor: SqlExecutor, goal: Goal): Promise<GoalValue[]> {
  const { source, sourceStartDate, startValue, unit } = goal
  if (source === null || sourceStartDate === null)
    return listGoalValues(executor, goal.id)
  if (source === 'weight') {
    const weights = await listDailyValues(executor, 'weight', sourceStartDate)
    return weights.map(({ date, value }) => ({ date, value: convertFromKg(value, unit === 'lb' ? 'lb' : 'kg') }))
  }

  const totalByDate = new Map<LocalDate, number>()
  let runningTotal = 0
  for (const { startedAt, amount } of await listSourceAmounts(executor, source, toInstant(sourceStartDate))) {
    runningTotal += amount
    totalByDate.set(toLocalDate(startedAt), runningTotal)
  }
  const convertAmount = CONVERTER_BY_SOURCE[source]
  return [...totalByDate].map(([date, total]) => ({ date, value: round(startValue + convertAmount(total, unit), 2) }))
}
