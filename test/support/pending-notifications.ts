import type { TestContext } from './test-context'
import { format } from 'date-fns'
import { sortBy } from 'es-toolkit'

/** Returns each pending notification as `2027-01-13 18:00 Title`, in local time, nearest first. */
export async function listPendingSummaries({ notifications, taskScheduler }: TestContext): Promise<string[]> {
  await taskScheduler.waitUntilIdle()
  const requests = sortBy(await notifications.listPendingNotifications(), ['fireAt'])
  return requests.map(({ fireAt, title }) => `${format(fireAt, 'yyyy-MM-dd HH:mm')} ${title}`)
}
