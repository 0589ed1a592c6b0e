import type { AppGroup } from '@/domain/focus/app-group'
import type { ShieldRule } from '@/domain/focus/shield-rule'
import type { ServiceContext } from '@/services/dependencies'
import { listAppGroups } from '@/db/focus/app-groups'
import { toShieldRule } from '@/domain/focus/shield-rule'
import { i18n } from '@/lib/i18n'
import { findStudyBlock } from '@/services/study/study-block'

export async function buildShieldRules(context: ServiceContext, groups: readonly AppGroup[]): Promise<ShieldRule[]> {
  const studyBlock = await findStudyBlock(context)
  return groups
    .filter(group => group.restriction.appTokens.length > 0)
    .map(group => toShieldRule(group, studyBlock?.groupIds.includes(group.id) ? studyBlock.blockedUntil : 0))
}

export async function applyShieldRules(context: ServiceContext) {
  const t = i18n.getFixedT(null, 'focus')
  await context.screenTime.applyShieldRules(await buildShieldRules(context, await listAppGroups(context.database)), {
    title: t('pause.title'),
    phrases: Object.values(t('phrases', { returnObjects: true })),
    studyMessage: t('shield.studyMessage'),
    unknownAppMessage: t('pause.unknownAppMessage'),
    closeLabel: t('actions.close'),
    openLabel: t('shield.open'),
    notificationBody: t('shield.notificationBody'),
  })
}
