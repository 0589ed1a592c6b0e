import type { AppGroup, AppGroupOverview } from '@/domain/focus/app-group'
import type { ServiceContext } from '@/services/dependencies'
import { listAppGroupOverviews, updateAppGroup } from '@/db/focus/app-groups'
import { upsertTotalOpen, upsertUsageDays } from '@/db/focus/usage-days'
import { MS_PER_MINUTE, toLocalDate } from '@/domain/date'
import { IGNORE_DURATION_MIN } from '@/domain/focus/app-group'
import { isLimitInEffect, isLimitSpent } from '@/domain/focus/pause'
import { isShieldActive, toShieldRule } from '@/domain/focus/shield-rule'
import { computeUnlockEndAt } from '@/domain/focus/unlock'
import { editFocus } from './sync-focus'

export interface UnlockParams {
  appToken: string
  /** The pause screen's Continue once, or its Ignore 30 minutes. */
  mode: 'once' | 'ignore'
}

function unlockGroup(group: AppGroupOverview, mode: UnlockParams['mode'], now: number): AppGroup {
  return mode === 'ignore'
    ? { ...group, ignoredUntil: now + IGNORE_DURATION_MIN * MS_PER_MINUTE }
    : { ...group, unlockedUntil: computeUnlockEndAt(group, now) }
}

/**
 * Counts an open in the total and in every group that contains the app, and unlocks those whose limit is in effect.
 * Does nothing when no limit shields the app, so a repeated call counts once.
 */
export function unlockApp(context: ServiceContext, { appToken, mode }: UnlockParams) {
  return editFocus(context, async (transaction, now) => {
    const allGroups = await listAppGroupOverviews(transaction, toLocalDate(now))
    const groups = allGroups.filter(group => group.restriction.appTokens.includes(appToken))
    if (!groups.some(group => isShieldActive(toShieldRule(group, null), now)))
      return

    await upsertTotalOpen(transaction, toLocalDate(now))
    for (const group of groups) {
      const { today } = group
      const isInEffect = isLimitInEffect(group, now)
      const isFailed = isInEffect && (mode === 'ignore' || isLimitSpent(group, now))
      await upsertUsageDays(transaction, [{ ...today, opens: today.opens + 1, result: isFailed ? 'failed' : today.result }])
      if (isInEffect)
        await updateAppGroup(transaction, unlockGroup(group, mode, now))
    }
  })
}
