import type { StudySession } from '@/domain/study/study-session'
import type { StudyPhase } from '@/domain/study/study-timer'
import type { NotificationRequest } from '@/platform/notifications'
import type { ServiceContext } from '@/services/dependencies'
import { Mutex } from 'async-mutex'
import { findActiveStudySession } from '@/db/study/study-sessions'
import { advanceStudySession, computePositionInstant, listStudyPhases } from '@/domain/study/study-timer'
import { i18n } from '@/lib/i18n'
import { reconcileNotifications } from '@/services/reminders/reconcile-notifications'

const t = i18n.getFixedT(null, 'study')

// Without it, a slow schedule call could complete after the cancel call that follows it.
const syncMutex = new Mutex()

function describeSessionEnd(session: StudySession) {
  if (session.mode === 'stopwatch')
    return { title: t('notifications.stopwatchTitle'), body: t('notifications.stopwatchBody') }
  return advanceStudySession(session, Infinity).state === 'done'
    ? { title: t('endStates.done'), body: t('notifications.doneBody') }
    : { title: t('notifications.endedTitle'), body: t('notifications.endedBody') }
}

function describePhaseChange(session: StudySession, nextPhase: StudyPhase | undefined) {
  if (!nextPhase)
    return describeSessionEnd(session)
  if (nextPhase.kind !== 'focus') {
    const breakMin = nextPhase.kind === 'break' ? session.breakMin : session.longBreakMin
    return { title: t(`notifications.${nextPhase.kind}Title`), body: t('notifications.breakBody', { breakMin }) }
  }
  const { focusMin, roundCount } = session
  const { roundNumber } = nextPhase
  return { title: t('notifications.focusTitle'), body: t('notifications.focusBody', { roundNumber, roundCount, focusMin }) }
}

function listPhaseRequests(session: StudySession): NotificationRequest[] {
  const phases = listStudyPhases(session).filter(phase => phase.endMs > session.positionMs)
  return phases.map((phase, phaseIndex) => ({
    ...describePhaseChange(session, phases[phaseIndex + 1]),
    id: `${phase.kind}-${phase.roundNumber}`,
    channel: 'timers',
    fireAt: computePositionInstant(session, phase.endMs),
    target: { name: 'StudyTimer' },
  }))
}

/** Schedules a notification for the end of every remaining phase, or cancels them when no session runs. */
export function syncStudyNotifications(context: ServiceContext): Promise<void> {
  return syncMutex.runExclusive(async () => {
    const session = await findActiveStudySession(context.database)
    await reconcileNotifications(context, 'study', session?.state === 'running' ? listPhaseRequests(session) : [])
  })
}
