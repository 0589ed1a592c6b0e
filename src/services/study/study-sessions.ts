import type { StudyPlan, StudySession } from '@/domain/study/study-session'
import type { StudyCommand } from '@/domain/study/study-timer'
import type { ServiceContext } from '@/services/dependencies'
import { upsertStudyHabitLogs } from '@/db/habits/linked-logs'
import { findActiveStudySession, findStudySession, insertStudySession, updateEndedSession, updateStudyCheckpoint } from '@/db/study/study-sessions'
import { toLocalDate } from '@/domain/date'
import { createStudySession } from '@/domain/study/study-session'
import { applyStudyCommand } from '@/domain/study/study-timer'
import { commitWrite } from '@/services/commit-write'

/** The single write path for an active session. Does nothing when there is none. */
export async function updateActiveStudySession(
  context: ServiceContext,
  getNextSession: (session: StudySession, now: number) => StudySession,
) {
  await commitWrite(context, ['studySessions', 'habits'], async (transaction) => {
    const storedSession = await findActiveStudySession(transaction)
    if (!storedSession)
      return
    const session = getNextSession(storedSession, context.clock.getNow())
    await updateStudyCheckpoint(transaction, session)
    if (session.state === 'done')
      await upsertStudyHabitLogs(transaction, session)
  })
}

export function runStudyCommand(context: ServiceContext, command: StudyCommand) {
  return updateActiveStudySession(context, (session, now) => applyStudyCommand(session, command, now))
}

/** An active session is kept, and `plan` is then ignored. */
export async function startStudySession(context: ServiceContext, plan: StudyPlan) {
  await commitWrite(context, ['studySessions'], async (transaction) => {
    if (!await findActiveStudySession(transaction))
      await insertStudySession(transaction, createStudySession(context.generateId(), plan, context.clock.getNow()))
  })
}

/** Stores a session that was entered or corrected by hand. Linked habits follow its date. */
export function saveEndedSession(context: ServiceContext, session: StudySession) {
  return commitWrite(context, ['studySessions', 'habits'], async (transaction) => {
    const storedSession = await findStudySession(transaction, session.id)
    await (storedSession ? updateEndedSession(transaction, session) : insertStudySession(transaction, session))
    const isLogged = storedSession?.state === 'done' && toLocalDate(storedSession.startedAt) === toLocalDate(session.startedAt)
    if (session.state === 'done' && !isLogged)
      await upsertStudyHabitLogs(transaction, session)
  })
}
