import type { ServiceContext } from './dependencies'
import { deleteWatchData } from './watch/sync-watch'

/** Removes what lives outside the database: shields, native screen-time data and the watch's data. Call after the wipe. */
export async function deleteActivityData(context: ServiceContext) {
  await context.screenTime.deleteData()
  await deleteWatchData(context)
}
