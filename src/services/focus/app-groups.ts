import type { AppGroup, AppGroupOverview } from '@/domain/focus/app-group'
import type { ServiceContext } from '@/services/dependencies'
import { uniq } from 'es-toolkit/array/uniq'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { deleteAppGroupRow, findAppGroupOverview, insertAppGroup, listAppGroups, updateAppGroup } from '@/db/focus/app-groups'
import { findChallenge, updateChallengeLoosenedDate } from '@/db/focus/challenge'
import { toLocalDate } from '@/domain/date'
import { MAX_GROUP_COUNT } from '@/domain/focus/app-group'
import { isChallengeEndedByEdit } from '@/domain/focus/challenge'
import { planRestrictionChange } from '@/domain/focus/restriction-change'
import { shortenUnlock } from '@/domain/focus/unlock'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'
import { editFocus } from './sync-focus'

type AppGroupInput = Pick<AppGroup, 'id' | 'name' | 'phrase' | 'restriction'>

export function createAppGroup(input: AppGroupInput, createdAt: number): AppGroup {
  return {
    ...input,
    createdAt,
    pendingChange: null,
    pastRestrictions: [],
    unlockedUntil: null,
    ignoredUntil: null,
    firstUnevaluatedDate: toLocalDate(createdAt),
    streak: 0,
    bestStreak: 0,
  }
}

function assertWithinLimits(groups: readonly AppGroup[], maxAppCount: number) {
  if (groups.length > MAX_GROUP_COUNT) {
    throw new UserFacingError(
      `The group count must be at most ${MAX_GROUP_COUNT}, got ${groups.length}`,
      i18n.t('groups.limitReached', { ns: 'focus', maxCount: MAX_GROUP_COUNT }),
    )
  }
  const appCount = uniq(groups.flatMap(group => group.restriction.appTokens)).length
  if (appCount > maxAppCount) {
    throw new UserFacingError(
      `appCount must be at most ${maxAppCount}, got ${appCount}`,
      i18n.t('editor.tooManyApps', { ns: 'focus', maxAppCount, appCount }),
    )
  }
}

function applyEdit(group: AppGroupOverview, input: AppGroupInput, now: number): AppGroup {
  const editedGroup = { ...group, ...input, ...planRestrictionChange(group.restriction, input.restriction, group.today) }
  return isEqual(editedGroup.restriction.limits, group.restriction.limits)
    ? editedGroup
    : { ...editedGroup, unlockedUntil: shortenUnlock(editedGroup, now) }
}

/** Creates or edits a group. The parts of an edit that loosen it take effect tomorrow, and end its challenge at once. */
export function saveAppGroup(context: ServiceContext, input: AppGroupInput) {
  return editFocus(context, async (transaction, now) => {
    const todayDate = toLocalDate(now)
    const group = await findAppGroupOverview(transaction, input.id, todayDate)
    if (group) {
      if (isChallengeEndedByEdit(await findChallenge(transaction), input, todayDate))
        await updateChallengeLoosenedDate(transaction, todayDate)
      await updateAppGroup(transaction, applyEdit(group, input, now))
    }
    else {
      await insertAppGroup(transaction, createAppGroup(input, now))
    }
    assertWithinLimits(await listAppGroups(transaction), context.screenTime.maxAppCount)
  })
}

/** Deletes a group with its history and challenge, and lifts its shield. */
export function deleteAppGroup(context: ServiceContext, groupId: string) {
  return editFocus(context, transaction => deleteAppGroupRow(transaction, groupId))
}
