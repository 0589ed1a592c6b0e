import type { WorkoutActivity } from '@/domain/health/health-record'
import type { ServiceContext } from '@/services/dependencies'

/** Asks the watch to measure a workout that has started on the phone. The workout does not depend on the outcome. */
export function launchWatchApp({ watchConnection }: ServiceContext, activity: WorkoutActivity) {
  watchConnection?.isWatchAppInstalled()
    .then(isInstalled => isInstalled ? watchConnection.launchWatchApp(activity) : undefined)
    .catch(console.warn)
}
