import { useEffect } from 'react'
import { useTodayDate } from '@/hooks/use-clock'
import { useForegroundEffect } from '@/hooks/use-foreground-effect'
import { useServices } from '@/hooks/use-services'
import { showErrorToast } from '@/lib/toast'
import { runMaintenanceTasks } from '@/services/maintenance'

/** Runs the maintenance tasks at launch, when the date changes and on foreground. */
export function MaintenanceEffect() {
  const context = useServices()
  const todayDate = useTodayDate()

  useEffect(() => {
    runMaintenanceTasks(context).catch(showErrorToast)
  }, [context, todayDate])
  useForegroundEffect(() => runMaintenanceTasks(context).catch(showErrorToast))

  return null
}
