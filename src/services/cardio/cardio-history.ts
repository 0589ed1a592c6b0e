import type { CardioSession } from '@/domain/cardio/cardio-session'
import type { ServiceContext } from '@/services/dependencies'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { deleteCardioSession, findCardioSession, insertCardioSessions, updateCardioSession } from '@/db/cardio/cardio-sessions'
import { upsertCardioHabitLogs } from '@/db/habits/linked-logs'
import { insertPendingHealthRecord, updateHealthRecordOutdated } from '@/db/health/health-records'
import { commitWrite } from '@/services/commit-write'
import { invalidateHealthRecord } from '@/services/health/health-changes'

/** Stores a finished session that was entered afterwards or edited. */
export async function saveCardio(context: ServiceContext, session: CardioSession) {
  await commitWrite(context, ['cardio', 'habits', 'healthQueue'], async (transaction) => {
    const storedSession = await findCardioSession(transaction, session.id)
    if (!storedSession) {
      await insertCardioSessions(transaction, [session])
      await upsertCardioHabitLogs(transaction, session)
      return insertPendingHealthRecord(transaction, session.id, 'phone')
    }

    await updateCardioSession(transaction, session)
    if (session.startedAt !== storedSession.startedAt)
      await upsertCardioHabitLogs(transaction, session)
    if (session.startedAt !== storedSession.startedAt || session.endedAt !== storedSession.endedAt)
      await invalidateHealthRecord(context, transaction, session.id)
    else if (!isEqual(session.segments, storedSession.segments))
      await updateHealthRecordOutdated(transaction, session.id, context.clock.getNow())
  })
}

/** Discards an active session or deletes a finished one. */
export async function deleteCardio(context: ServiceContext, sessionId: string) {
  await commitWrite(context, ['cardio', 'habits', 'healthQueue'], async (transaction) => {
    await deleteCardioSession(transaction, sessionId)
    await invalidateHealthRecord(context, transaction, sessionId)
  })
}
