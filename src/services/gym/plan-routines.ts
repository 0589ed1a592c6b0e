import type { SqlExecutor } from '@/db/database'
import type { Routine } from '@/domain/gym/routine'
import type { WeightUnit } from '@/domain/units'
import { listPreviousSets } from '@/db/gym/previous-sets'
import { planRoutineItem } from '@/domain/gym/set-plan'

/** The prefilled workout that each of `routines` gives at `startedAt`. */
export async function planRoutines(executor: SqlExecutor, routines: readonly Routine[], startedAt: number, unit: WeightUnit) {
  const references = routines.flatMap(({ id: routineId, items }) =>
    items.map(({ exerciseId, itemId }) => ({ exerciseId, routineId, routineItemId: itemId })))
  const previousSetLists = await listPreviousSets(executor, references, { id: '', startedAt })
  return routines.map(({ id, name, items }) => (
    { routineId: id, name, exercises: items.map(item => planRoutineItem(item, previousSetLists.shift()!, unit)) }
  ))
}
