import type { LiveTimer, TimerContent, TimerKind } from '@/platform/live-timer'
import { memoize } from 'es-toolkit/function/memoize'
import { createLiveActivity } from 'expo-widgets'
import { renderTimerLayout } from './live-activity-layout'
import { getTimerUrl, subscribeToTimerLinks } from './timer-links'

// The user has turned Live Activities off, or the app is in the background. The next foreground tries again.
const REFUSAL_CODES = ['ERR_LIVE_ACTIVITIES_NOT_SUPPORTED', 'ERR_START_LIVE_ACTIVITY']

const getActivityFactory = memoize((kind: TimerKind) => createLiveActivity(kind, renderTimerLayout))

async function showTimer(kind: TimerKind, { phases: [currentPhase], stalePhase = currentPhase }: TimerContent) {
  const props = { currentPhase, stalePhase }
  const staleDate = currentPhase.endAt === undefined ? undefined : new Date(currentPhase.endAt)
  const [activity] = getActivityFactory(kind).getInstances()
  if (activity)
    return activity.update(props, staleDate)
  try {
    getActivityFactory(kind).start(props, getTimerUrl(kind), staleDate)
  }
  catch (error) {
    if (!REFUSAL_CODES.includes((error as { code: string }).code))
      throw error
  }
}

async function hideTimer(kind: TimerKind) {
  await Promise.all(getActivityFactory(kind).getInstances().map(activity => activity.end('immediate')))
}

/** A Live Activity per timer. */
export function createLockScreenTimer(): LiveTimer {
  return { showTimer, hideTimer, subscribeToTaps: subscribeToTimerLinks }
}
