import { useEffect, useEffectEvent } from 'react'
import { useOpenTarget } from '@/hooks/use-app-navigation'
import { useServices } from '@/hooks/use-services'
import { showErrorToast } from '@/lib/toast'
import { getTimerTarget } from '@/services/live-timers/sync-live-timers'

export function TimerTapEffect() {
  const context = useServices()
  const openTarget = useEffectEvent(useOpenTarget())
  useEffect(
    () => context.liveTimer.subscribeToTaps(kind =>
      getTimerTarget(context, kind).then(target => openTarget(target), showErrorToast)),
    [context],
  )
  return null
}
