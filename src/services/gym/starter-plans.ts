import type { SqlExecutor } from '@/db/database'
import type { StarterPlanId } from '@/domain/gym/starter-plans'
import type { ServiceContext } from '@/services/dependencies'
import { keyBy } from 'es-toolkit/array/keyBy'
import { listExercises } from '@/db/gym/exercises'
import { listRoutines, upsertRoutine } from '@/db/gym/routines'
import { createRoutineItem } from '@/domain/gym/routine'
import { STARTER_PLANS, STARTER_ROUTINES } from '@/domain/gym/starter-plans'
import { normalizeText } from '@/domain/text'
import { i18n } from '@/lib/i18n'
import { commitWrite } from '@/services/commit-write'

/** The plan's routines, in the app's language. `isAdded` is true when the user has a routine of that name. */
export async function loadStarterPlan(executor: SqlExecutor, planId: StarterPlanId) {
  const { routineKeys } = STARTER_PLANS[planId]
  const exercises = await listExercises(executor, routineKeys.flatMap(key => Object.keys(STARTER_ROUTINES[key])))
  const exerciseById = keyBy(exercises, exercise => exercise.id)
  const storedNames = (await listRoutines(executor)).map(routine => normalizeText(routine.name))
  return routineKeys.map((key) => {
    const name = i18n.t(`plans.routines.${key}`, { ns: 'gym' })
    const items = Object.entries(STARTER_ROUTINES[key])
      .map(([exerciseId, targets]) => ({ ...createRoutineItem(exerciseId, exerciseById[exerciseId]!), ...targets }))
    return { name, items, isAdded: storedNames.includes(normalizeText(name)) }
  })
}

/** Appends the plan's routines that the user does not have yet. */
export function addStarterPlan(context: ServiceContext, planId: StarterPlanId) {
  return commitWrite(context, ['routines'], async (transaction) => {
    for (const { name, items, isAdded } of await loadStarterPlan(transaction, planId)) {
      if (!isAdded)
        await upsertRoutine(transaction, { id: context.generateId(), name, weekdays: [], items })
    }
  })
}
