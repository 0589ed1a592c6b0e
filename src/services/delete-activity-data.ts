import type { ServiceContext } from './dependencies'
import { deleteScreenTimeData } from './focus/sync-focus'
import { syncLiveTimers } from './live-timers/sync-live-timers'
import { deleteWatchData } from './watch/sync-watch'

/** Deletes the shields, screen-time data, lock-screen timers and watch data. Call after the records are deleted. */
export async function deleteActivityData(context: ServiceContext) {
  await deleteScreenTimeData(context)
  await syncLiveTimers(context)
  await deleteWatchData(context)
}
