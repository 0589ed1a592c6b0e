import type { CardioSegment, CardioSession, CardioType } from '@/domain/cardio/cardio-session'
import type { ServiceContext } from '@/services/dependencies'
import { findActiveCardioSession, insertCardioSessions, updateCardioSession } from '@/db/cardio/cardio-sessions'
import { upsertCardioHabitLogs } from '@/db/habits/linked-logs'
import { insertPendingHealthRecord } from '@/db/health/health-records'
import { finishSession, pauseTimer, resumeTimer, startNextSegment } from '@/domain/cardio/cardio-session'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'
import { commitWrite, emitChanges } from '@/services/commit-write'

export interface CardioParams {
  sessionId: string
  /** Defaults to now. A command from the watch can arrive later than it was given. */
  occurredAt?: number
}

/** Rejects while another session is active. */
export function startCardio(context: ServiceContext, params: CardioParams & { type: CardioType }) {
  const { sessionId: id, type, occurredAt: startedAt = context.clock.getNow() } = params
  return commitWrite(context, ['cardio'], async (transaction) => {
    const activeSession = await findActiveCardioSession(transaction)
    if (activeSession)
      throw new UserFacingError(`Cardio session ${activeSession.id} is active`, i18n.t('alreadyActive', { ns: 'cardio' }))
    const segments = [{ type, durationSec: 0, distanceM: null }]
    const session = { id, startedAt, endedAt: null, resumedAt: startedAt, pausedAt: null, segments, note: '' }
    await insertCardioSessions(transaction, [session])
  })
}

/** Does nothing when the session is no longer active. */
function editActiveSession(
  context: ServiceContext,
  { sessionId, occurredAt = context.clock.getNow() }: CardioParams,
  applyEdit: (session: CardioSession, occurredAt: number) => CardioSession,
) {
  return commitWrite(context, ['cardio'], async (transaction) => {
    const activeSession = await findActiveCardioSession(transaction)
    if (activeSession?.id !== sessionId)
      return
    const session = applyEdit(activeSession, occurredAt)
    await updateCardioSession(transaction, session)
    if (session.endedAt !== null) {
      await upsertCardioHabitLogs(transaction, session)
      await insertPendingHealthRecord(transaction, sessionId, 'phone')
    }
  })
}

export function setCardioPaused(context: ServiceContext, params: CardioParams & { isPaused: boolean }) {
  return editActiveSession(context, params, params.isPaused ? pauseTimer : resumeTimer)
}

export function addCardioSegment(context: ServiceContext, params: CardioParams & { type: CardioType }) {
  return editActiveSession(context, params, (session, occurredAt) => startNextSegment(session, params.type, occurredAt))
}

export function editCardioSegment(
  context: ServiceContext,
  { segmentIndex, type, distanceM, ...params }: CardioParams & Omit<CardioSegment, 'durationSec'> & { segmentIndex: number },
) {
  return editActiveSession(context, params, session => ({
    ...session,
    segments: session.segments.map((segment, index) => index === segmentIndex ? { ...segment, type, distanceM } : segment),
  }))
}

export async function finishCardio(context: ServiceContext, params: CardioParams) {
  await editActiveSession(context, params, finishSession)
  emitChanges(context, ['habits', 'healthQueue'])
}
