import type { ServiceContext } from './dependencies'
import { syncLiveTimers } from './live-timers/sync-live-timers'
import { deleteWatchData } from './watch/sync-watch'

/** Removes what lives outside the database: shields, screen-time data, lock-screen timers and watch data. Call after the wipe. */
export async function deleteActivityData(context: ServiceContext) {
  await context.screenTime.deleteData()
  await syncLiveTimers(context)
  await deleteWatchData(context)
}
