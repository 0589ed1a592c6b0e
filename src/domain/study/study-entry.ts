import type { StudySession } from './study-session'
import type { FieldSchemas } from '@/domain/field-schemas'
import { z } from 'zod'
import { MS_PER_MINUTE } from '@/domain/date'
import { createStudySession, DEFAULT_STUDY_PLAN } from './study-session'

const MAX_ENTRY_MIN = 48 * 60
const DEFAULT_ENTRY_MS = 30 * MS_PER_MINUTE

/** The values of an ended session that can be typed. */
interface StudyEntry extends Pick<StudySession, 'subjectId' | 'startedAt'> {
  durationMin: number
}

export function getRoundedFocusMin({ focusMs }: StudySession): number {
  return Math.round(focusMs / MS_PER_MINUTE)
}

/** A completed half hour that ends at `endAt`. */
export function createManualSession(id: string, endAt: number): StudySession {
  const session = createStudySession(id, { ...DEFAULT_STUDY_PLAN, mode: 'manual' }, endAt - DEFAULT_ENTRY_MS)
  return { ...session, state: 'done', checkpointAt: endAt, positionMs: DEFAULT_ENTRY_MS, focusMs: DEFAULT_ENTRY_MS }
}

/** An unchanged `durationMin` keeps the exact focus time. A session of rounds keeps its state. */
export function applyStudyEntry(session: StudySession, { subjectId, startedAt, durationMin }: StudyEntry): StudySession {
  const movedSession = { ...session, subjectId, startedAt, checkpointAt: session.checkpointAt + startedAt - session.startedAt }
  if (durationMin === getRoundedFocusMin(session))
    return movedSession
  const focusMs = durationMin * MS_PER_MINUTE
  const state = session.mode === 'rounds' ? session.state : 'done'
  return { ...movedSession, state, focusMs, positionMs: focusMs, checkpointAt: startedAt + focusMs }
}

/** Its output is `session` with the typed values. */
export function createStudyEntrySchema({ requiredNumber, t }: FieldSchemas, session: StudySession, getNow: () => number) {
  const durationRule = { min: Math.min(1, getRoundedFocusMin(session)), max: MAX_ENTRY_MIN, isInteger: true }
  return z
    .object({ subjectId: z.string().nullable(), startedAt: z.number(), durationMin: requiredNumber(durationRule) })
    .transform(entry => applyStudyEntry(session, entry))
    .refine(
      ({ startedAt, focusMs }) => startedAt + focusMs <= getNow(),
      { path: ['startedAt'], message: t('entry.endsInFuture', { ns: 'study' }) },
    )
}
