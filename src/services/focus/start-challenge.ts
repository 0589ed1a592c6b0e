import type { ServiceContext } from '@/services/dependencies'
import { findAppGroupOverview } from '@/db/focus/app-groups'
import { upsertChallenge } from '@/db/focus/challenge'
import { addDaysToDate, toLocalDate } from '@/domain/date'
import { editFocus } from './sync-focus'

/** Replaces the current challenge. It starts tomorrow when today cannot be met, or the chosen limit starts then. */
export function startChallenge(context: ServiceContext, groupId: string) {
  return editFocus(context, async (transaction, now) => {
    const todayDate = toLocalDate(now)
    const group = await findAppGroupOverview(transaction, groupId, todayDate)
    if (!group)
      throw new Error(`No app group has groupId ${groupId}`)
    const canStartToday = group.today.result === null && group.pendingChange === null
    await upsertChallenge(transaction, { groupId, startDate: canStartToday ? todayDate : addDaysToDate(todayDate, 1) })
  })
}
