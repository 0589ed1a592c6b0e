import type { StudyPhase } from '@/domain/study/study-timer'
import type { TimerContent } from '@/platform/live-timer'
import type { ServiceContext } from '@/services/dependencies'
import { findActiveStudySession } from '@/db/study/study-sessions'
import { formatTimer } from '@/domain/date'
import { computePositionInstant, computeStudyEndAt, getStudyTimerSec, listStudyPhases } from '@/domain/study/study-timer'
import { i18n } from '@/lib/i18n'

export async function findStudyContent({ database, clock }: ServiceContext): Promise<TimerContent | null> {
  const t = i18n.getFixedT(null, 'study')
  const session = await findActiveStudySession(database)
  if (!session)
    return null
  const now = clock.getNow()
  const subjectName = session.subjectName ?? t('areas.study')
  if (session.state === 'paused') {
    const detail = `${t('timer.paused')} · ${formatTimer(getStudyTimerSec(session, now))}`
    return { phases: [{ title: subjectName, detail }] }
  }

  const toTimerPhase = ({ kind, roundNumber, startMs, endMs }: StudyPhase) => ({
    title: `${t(`phases.${kind}`)} · ${subjectName}`,
    detail: t('timer.round', { roundNumber, roundCount: session.roundCount }),
    startAt: computePositionInstant(session, startMs),
    endAt: computePositionInstant(session, endMs),
  })
  const [currentPhase, ...laterPhases] = listStudyPhases(session).map(toTimerPhase).filter(phase => phase.endAt > now)
  if (!currentPhase)
    return null
  if (session.mode === 'stopwatch')
    return { phases: [{ title: subjectName, detail: t('modes.stopwatch'), startAt: currentPhase.startAt }] }
  return {
    phases: [currentPhase, ...laterPhases],
    stalePhase: { ...currentPhase, title: subjectName, detail: t('timer.liveSession'), endAt: computeStudyEndAt(session) },
  }
}
