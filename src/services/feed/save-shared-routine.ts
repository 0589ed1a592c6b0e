import type { RoutinePayload } from '@contracts/feed'
import type { SqlExecutor } from '@/db/database'
import type { RoutineItem } from '@/domain/gym/routine'
import type { ServiceContext } from '@/services/dependencies'
import { FEED_ENDPOINTS, routineTargetsSchema } from '@contracts/feed'
import { memoize } from 'es-toolkit/function/memoize'
import { v5 as createNameBasedUuid } from 'uuid'
import { findMatchingExerciseId } from '@/db/feed/exercise-match'
import { upsertCustomExercises } from '@/db/gym/exercises'
import { findRoutine, listRoutines, upsertRoutine } from '@/db/gym/routines'
import { toExerciseDefinition } from '@/domain/feed/shared-exercise'
import { createRoutineItem } from '@/domain/gym/routine'
import { createUniqueName } from '@/domain/names'
import { createSessionApi } from '@/services/auth/session'
import { commitWrite } from '@/services/commit-write'

async function resolveExerciseId(context: ServiceContext, transaction: SqlExecutor, item: RoutinePayload['items'][number]) {
  const matchingId = await findMatchingExerciseId(transaction, item)
  if (matchingId !== null)
    return matchingId
  const id = context.generateId()
  await upsertCustomExercises(transaction, [{ ...toExerciseDefinition(item), id }])
  return id
}

function computeRoutineId(shareId: string): string {
  return createNameBasedUuid('routine', shareId)
}

/** False again once the user has deleted the copy. */
export async function isSharedRoutineSaved(executor: SqlExecutor, shareId: string): Promise<boolean> {
  return await findRoutine(executor, computeRoutineId(shareId)) !== null
}

/** Asks the server, which checks `allowSave`, then stores one copy, which later changes of the share do not affect. */
export async function saveSharedRoutine(context: ServiceContext, shareId: string) {
  const payload = await createSessionApi(context).callEndpoint(FEED_ENDPOINTS.saveRoutine, { shareId })
  const getSupersetId = memoize((supersetLetter: string | null) => supersetLetter === null ? null : context.generateId())
  await commitWrite(context, ['routines'], async (transaction) => {
    if (await isSharedRoutineSaved(transaction, shareId))
      return
    const items: RoutineItem[] = []
    for (const [itemIndex, item] of payload.items.entries()) {
      const exercise = { ...toExerciseDefinition(item), id: await resolveExerciseId(context, transaction, item) }
      items.push({
        ...createRoutineItem(String(itemIndex), exercise),
        ...routineTargetsSchema.parse(item),
        supersetId: getSupersetId(item.supersetLetter),
      })
    }
    const name = createUniqueName(payload.name, await listRoutines(transaction))
    await upsertRoutine(transaction, { id: computeRoutineId(shareId), name, weekdays: [], items })
  })
}
