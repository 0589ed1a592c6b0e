import { useEffect } from 'react'
import { useActiveCardioQuery } from '@/hooks/queries/cardio'
import { useRoutinesQuery } from '@/hooks/queries/routines'
import { useActiveWorkoutQuery, useLastWorkoutQuery } from '@/hooks/queries/workouts'
import { useForegroundEffect } from '@/hooks/use-foreground-effect'
import { useServices } from '@/hooks/use-services'
import { useSetting } from '@/hooks/use-settings'
import { showErrorToast } from '@/lib/toast'
import { syncWatch } from '@/services/watch/sync-watch'

/** Syncs with the watch when it sends commands, when data that it shows changes, and on foreground. */
export function WatchEffect() {
  const context = useServices()
  const { data: workout } = useActiveWorkoutQuery()
  const { data: lastWorkout } = useLastWorkoutQuery()
  const { data: routines } = useRoutinesQuery()
  const { data: cardioSession } = useActiveCardioQuery()
  const weightUnit = useSetting('weightUnit')
  const distanceUnit = useSetting('distanceUnit')

  useEffect(() => {
    syncWatch(context).catch(showErrorToast)
  }, [context, workout, lastWorkout, routines, cardioSession, weightUnit, distanceUnit])
  useEffect(() => context.watchConnection?.subscribeToChanges(() => syncWatch(context).catch(showErrorToast)), [context])
  useForegroundEffect(() => syncWatch(context).catch(showErrorToast))

  return null
}
