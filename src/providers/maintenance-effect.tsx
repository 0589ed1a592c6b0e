import { useEffect } from 'react'
import { useTodayDate } from '@/hooks/use-clock'
import { useForegroundEffect } from '@/hooks/use-foreground-effect'
import { useServices } from '@/hooks/use-services'
import { useWeekStartsOn } from '@/hooks/use-settings'
import { showErrorToast } from '@/lib/toast'
import { runForegroundTasks } from '@/services/maintenance'

/** Runs the maintenance tasks at launch, when the date or the week start changes, and on foreground. Shows their failures. */
export function MaintenanceEffect() {
  const context = useServices()
  const todayDate = useTodayDate()
  const weekStartsOn = useWeekStartsOn()

  useEffect(() => context.taskScheduler.errors.subscribe(showErrorToast), [context])
  useEffect(() => {
    runForegroundTasks(context).catch(showErrorToast)
  }, [context, todayDate, weekStartsOn])
  useForegroundEffect(() => runForegroundTasks(context).catch(showErrorToast))

  return null
}
