import type { ServiceContext } from '@/services/dependencies'
import { useEffect } from 'react'
import { useIsForeground } from '@/hooks/use-is-foreground'
import { useServices } from '@/hooks/use-services'
import { playSuccessHaptic } from '@/lib/haptics'
import { i18n } from '@/lib/i18n'
import { showErrorToast, showToast } from '@/lib/toast'
import { dequeueReachedGoals } from '@/services/goals/goal-progress'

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
