import type { TimerContent } from '@/platform/live-timer'
import type { ServiceContext } from '@/services/dependencies'
import { compact } from 'es-toolkit/array/compact'
import { findRunningRest } from '@/db/gym/running-rest'
import { formatSet } from '@/domain/gym/set-format'
import { i18n } from '@/lib/i18n'
import { getFormatters } from '@/services/formatters'

export async function findRestContent(context: ServiceContext): Promise<TimerContent | null> {
  const t = i18n.getFixedT(null, 'gym')
  const rest = await findRunningRest(context.database, context.clock.getNow())
  if (!rest)
    return null
  const detail = rest.exerciseName === null
    ? t('rest.allSetsDone')
    : compact([
        t('rest.nextSet', { exerciseName: rest.exerciseName }),
        formatSet(rest, rest.setMetricKind, getFormatters(context), i18n.t),
      ]).join(' · ')
  return {
    phases: [{ title: t('rest.liveTitle'), detail, startAt: rest.startAt, endAt: rest.endAt }],
    stalePhase: { title: t('rest.notificationTitle'), detail },
  }
}
