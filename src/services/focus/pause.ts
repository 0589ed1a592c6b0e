import type { Pause, PauseRequest } from '@/domain/focus/pause'
import type { PauseOutcome } from '@/platform/screen-time'
import type { ServiceContext } from '@/services/dependencies'
import { listAppGroupOverviews } from '@/db/focus/app-groups'
import { findActiveBlock } from '@/domain/focus/app-block'
import { isPauseRequestExpired } from '@/domain/focus/pause'
import { isShieldActive, toShieldRule } from '@/domain/focus/shield-rule'
import { getTodayDate } from '@/services/calendar'
import { listAppBlocks } from './app-blocks'

/** Returns null when no rule shields the requested app any more. */
async function buildPause(context: ServiceContext, request: PauseRequest): Promise<Pause | null> {
  const { appToken } = request
  if (appToken === null)
    return { request, groups: [], block: null }

  const allGroups = await listAppGroupOverviews(context.database, getTodayDate(context))
  const groups = allGroups.filter(group => group.restriction.appTokens.includes(appToken))
  const now = context.clock.getNow()
  const block = findActiveBlock(await listAppBlocks(context), groups.map(group => group.id), now)
  return groups.some(group => isShieldActive(toShieldRule(group, block), now)) ? { request, groups, block } : null
}

/** Returns what the pause screen shows, or null when no request is pending. */
export async function findPause(context: ServiceContext): Promise<Pause | null> {
  const request = await context.screenTime.findPauseRequest()
  return request && !isPauseRequestExpired(request, context.clock.getNow()) ? buildPause(context, request) : null
}

/** Drops an expired request, and continues to the requested app once it is no longer shielded. */
export async function resolveObsoletePauseRequest(context: ServiceContext) {
  const { screenTime, clock } = context
  const request = await screenTime.findPauseRequest()
  if (!request)
    return
  if (isPauseRequestExpired(request, clock.getNow()))
    await screenTime.resolvePauseRequest(request, 'dismiss')
  else if (!await buildPause(context, request))
    await screenTime.resolvePauseRequest(request, 'continue')
}

export async function resolvePause(context: ServiceContext, request: PauseRequest, outcome: PauseOutcome) {
  await context.screenTime.resolvePauseRequest(request, outcome)
  context.dataChanges.emit('pauseRequest')
}
