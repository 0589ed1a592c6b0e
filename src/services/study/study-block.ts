import type { AppBlock } from '@/domain/focus/app-block'
import type { ServiceContext } from '@/services/dependencies'
import { findActiveStudySession } from '@/db/study/study-sessions'
import { computeStudyEndAt } from '@/domain/study/study-timer'

/** Returns the app groups that the running study timer blocks, or null while none runs or it is paused. */
export async function findStudyBlock({ database, clock }: ServiceContext): Promise<AppBlock | null> {
  const session = await findActiveStudySession(database)
  if (session?.state !== 'running' || session.blockGroupIds.length === 0)
    return null
  const blockedUntil = computeStudyEndAt(session)
  return blockedUntil > clock.getNow() ? { reason: 'study', groupIds: session.blockGroupIds, blockedUntil } : null
}
