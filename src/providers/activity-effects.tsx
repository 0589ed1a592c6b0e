import type { ServiceContext } from '@/services/dependencies'
import { useEffect } from 'react'
import { computeStudyEndAt } from '@/domain/study/study-timer'
import { useActiveStudySessionQuery } from '@/hooks/queries/study'
import { useClockValue } from '@/hooks/use-clock'
import { useIsForeground } from '@/hooks/use-is-foreground'
import { useServices } from '@/hooks/use-services'
import { playSuccessHaptic } from '@/lib/haptics'
import { i18n } from '@/lib/i18n'
import { showErrorToast, showToast } from '@/lib/toast'
import { dequeueReachedGoals } from '@/services/goals/goal-progress'
import { syncStudy } from '@/services/study/sync-study'

/** Completes the study session when its time runs out while the app is open. */
export function StudyEffect() {
  const context = useServices()
  const { data: session } = useActiveStudySessionQuery()
  const hasExpired = useClockValue(now => session?.state === 'running' && now >= computeStudyEndAt(session))

  useEffect(() => {
    if (hasExpired)
      syncStudy(context).catch(showErrorToast)
  }, [context, hasExpired])

  return null
}

/** Emits a change when the watch sends commands or its app is installed. */
export function WatchEffect() {
  const { watchConnection, dataChanges } = useServices()
  useEffect(() => watchConnection?.subscribeToChanges(() => dataChanges.emit('watchInbox')), [watchConnection, dataChanges])
  return null
}

async function announceReachedGoals(context: ServiceContext) {
  const goals = await dequeueReachedGoals(context)
  if (goals.length === 0)
    return
  playSuccessHaptic()
  showToast(goals.map(({ title }) => i18n.t('reached', { ns: 'goals', title })).join('\n'))
}

/** Announces a reached goal on any screen. One that was reached in the background waits for the foreground. */
export function ReachedGoalEffect() {
  const context = useServices()
  const isForeground = useIsForeground()

  useEffect(() => {
    if (!isForeground)
      return
    const announceGoals = () => announceReachedGoals(context).catch(showErrorToast)
    announceGoals()
    return context.dataChanges.subscribe(change => change === 'goals' && announceGoals())
  }, [context, isForeground])

  return null
}
