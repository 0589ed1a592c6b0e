import type { RouteTarget } from '@/config/routes'
import type { TimerKind } from '@/platform/live-timer'
import type { ServiceContext } from '@/services/dependencies'
import { Mutex } from 'async-mutex'
import { findActiveCardioSession } from '@/db/cardio/cardio-sessions'
import { TIMER_KINDS } from '@/platform/live-timer'
import { findCardioContent } from './cardio-content'
import { findRestContent } from './rest-content'
import { findStudyContent } from './study-content'

const CONTENT_FINDERS = { rest: findRestContent, study: findStudyContent, cardio: findCardioContent }

// Without it, a slow show call could complete after the hide call that follows it.
const syncMutex = new Mutex()

/** Shows the lock-screen timer of `kind` while its session runs, and hides it otherwise. */
export function syncLiveTimer(context: ServiceContext, kind: TimerKind): Promise<void> {
  return syncMutex.runExclusive(async () => {
    const content = await CONTENT_FINDERS[kind](context)
    await (content ? context.liveTimer.showTimer(kind, content) : context.liveTimer.hideTimer(kind))
  })
}

export async function syncLiveTimers(context: ServiceContext): Promise<void> {
  await Promise.all(TIMER_KINDS.map(kind => syncLiveTimer(context, kind)))
}

/** The screen that a tap on the timer of `kind` opens. */
export async function getTimerTarget({ database }: ServiceContext, kind: TimerKind): Promise<RouteTarget> {
  if (kind !== 'cardio')
    return { name: kind === 'rest' ? 'ActiveWorkout' : 'StudyTimer' }
  const session = await findActiveCardioSession(database)
  return session ? { name: 'CardioSession', params: { sessionId: session.id } } : { name: 'Cardio' }
}
