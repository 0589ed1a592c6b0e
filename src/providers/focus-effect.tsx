import { useEffect, useEffectEvent } from 'react'
import { usePauseQuery } from '@/hooks/queries/focus'
import { useOpenTarget } from '@/hooks/use-app-navigation'

/** Opens the pause screen for each new request. `syncFocus` refreshes the request at launch and on foreground. */
export function FocusEffect() {
  const requestedAt = usePauseQuery().data?.request.requestedAt
  const openTarget = useEffectEvent(useOpenTarget())

  useEffect(() => {
    if (requestedAt !== undefined)
      openTarget({ name: 'Pause' })
  }, [requestedAt])

  return null
}
