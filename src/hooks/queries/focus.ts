import type { PauseRequest } from '@/domain/focus/pause'
import type { InstalledApp, PauseOutcome } from '@/platform/screen-time'
import { useQuery } from '@tanstack/react-query'
import { findAppGroupOverview, listAppGroupOverviews } from '@/db/focus/app-groups'
import { deleteChallenge, findChallenge } from '@/db/focus/challenge'
import { listUsageTotals } from '@/db/focus/usage-days'
import { getTrailingRange } from '@/domain/date'
import { USAGE_DAY_COUNT } from '@/domain/focus/app-group'
import { useTodayDate } from '@/hooks/use-clock'
import { rootKeys } from '@/lib/query-keys'
import { listAppBlocks } from '@/services/focus/app-blocks'
import { deleteAppGroup, saveAppGroup } from '@/services/focus/app-groups'
import { findPause, resolvePause } from '@/services/focus/pause'
import { startChallenge } from '@/services/focus/start-challenge'
import { unlockApp } from '@/services/focus/unlock-app'
import { useDatabaseMutation, useDatabaseQuery, useServiceMutation, useServiceQuery } from './base'

const focusKeys = {
  groups: (todayDate: string) => [...rootKeys.focus, 'groups', todayDate],
  group: (groupId: string, todayDate: string) => [...rootKeys.focus, 'group', groupId, todayDate],
  totals: (todayDate: string) => [...rootKeys.focus, 'totals', todayDate],
  blocks: [...rootKeys.focus, 'blocks'],
  isPauseRefused: [...rootKeys.focus, 'is-pause-refused'],
  // Outside the focus root, because no write outdates it and listing the apps is slow.
  installedApps: ['installed-apps'],
}

export function useAppGroupsQuery() {
  const todayDate = useTodayDate()
  return useDatabaseQuery(focusKeys.groups(todayDate), database => listAppGroupOverviews(database, todayDate))
}

export function useAppGroupQuery(groupId: string) {
  const todayDate = useTodayDate()
  return useDatabaseQuery(focusKeys.group(groupId, todayDate), database => findAppGroupOverview(database, groupId, todayDate))
}

export function useUsageTotalsQuery() {
  const todayDate = useTodayDate()
  const range = getTrailingRange(todayDate, USAGE_DAY_COUNT)
  return useDatabaseQuery(focusKeys.totals(todayDate), database => listUsageTotals(database, range))
}

export function useAppBlocksQuery() {
  return useServiceQuery(focusKeys.blocks, listAppBlocks)
}

export function useIsPauseRefusedQuery() {
  return useServiceQuery(focusKeys.isPauseRefused, ({ screenTime }) => screenTime.isPauseRefused())
}

export function useChallengeQuery() {
  return useDatabaseQuery(rootKeys.challenge, findChallenge)
}

export function usePauseQuery() {
  return useServiceQuery(rootKeys.pause, findPause)
}

export function useInstalledAppsQuery(listApps: () => Promise<InstalledApp[]>) {
  return useQuery({ queryKey: focusKeys.installedApps, queryFn: listApps, staleTime: 0 })
}

export function useSaveAppGroupMutation() {
  return useServiceMutation(saveAppGroup)
}

export function useDeleteAppGroupMutation() {
  return useServiceMutation(deleteAppGroup)
}

export function useStartChallengeMutation() {
  return useServiceMutation(startChallenge)
}

export function useDeleteChallengeMutation() {
  return useDatabaseMutation(deleteChallenge, ['challenge'])
}

export function useUnlockAppMutation() {
  return useServiceMutation(unlockApp)
}

export function useResolvePauseMutation(request: PauseRequest) {
  return useServiceMutation((context, outcome: PauseOutcome) => resolvePause(context, request, outcome))
}
