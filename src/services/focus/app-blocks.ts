import type { AppBlock } from '@/domain/focus/app-block'
import type { ServiceContext } from '@/services/dependencies'
import { compact } from 'es-toolkit/array/compact'
import { listWorkoutBlockGroupIds } from '@/db/focus/app-groups'
import { findActiveSession } from '@/db/gym/workouts'
import { MAX_WORKOUT_BLOCK_MS } from '@/domain/focus/app-block'
import { findStudyBlock } from '@/services/study/study-block'

async function findWorkoutBlock({ database, clock }: ServiceContext): Promise<AppBlock | null> {
  const session = await findActiveSession(database)
  // The absolute value also ends the block of a workout that started while the clock was ahead.
  if (!session || Math.abs(clock.getNow() - session.startedAt) >= MAX_WORKOUT_BLOCK_MS)
    return null
  const groupIds = await listWorkoutBlockGroupIds(database)
  return groupIds.length === 0 ? null : { reason: 'workout', groupIds, blockedUntil: session.startedAt + MAX_WORKOUT_BLOCK_MS }
}

/** The blocks of the running study timer and the active workout. */
export async function listAppBlocks(context: ServiceContext): Promise<AppBlock[]> {
  return compact([await findStudyBlock(context), await findWorkoutBlock(context)])
}
