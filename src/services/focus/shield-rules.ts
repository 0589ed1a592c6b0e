import type { ShieldRule } from '@/domain/focus/shield-rule'
import type { ServiceContext } from '@/services/dependencies'
import { listAppGroupOverviews } from '@/db/focus/app-groups'
import { findActiveBlock } from '@/domain/focus/app-block'
import { toShieldRule } from '@/domain/focus/shield-rule'
import { i18n } from '@/lib/i18n'
import { getTodayDate } from '@/services/calendar'
import { listAppBlocks } from './app-blocks'

async function buildShieldRules(context: ServiceContext): Promise<ShieldRule[]> {
  const groups = await listAppGroupOverviews(context.database, getTodayDate(context))
  const blocks = await listAppBlocks(context)
  return groups
    .filter(group => group.restriction.appTokens.length > 0)
    .map(group => toShieldRule(group, findActiveBlock(blocks, [group.id], context.clock.getNow())))
}

export async function applyShieldRules(context: ServiceContext) {
  const t = i18n.getFixedT(null, 'focus')
  await context.screenTime.applyShieldRules(await buildShieldRules(context), {
    title: t('pause.title'),
    phrases: Object.values(t('phrases', { returnObjects: true })),
    studyMessage: t('shield.studyMessage'),
    workoutMessage: t('shield.workoutMessage'),
    unknownAppMessage: t('pause.unknownAppMessage'),
    closeLabel: t('actions.close'),
    openLabel: t('shield.open'),
    notificationBody: t('shield.notificationBody'),
  })
}
