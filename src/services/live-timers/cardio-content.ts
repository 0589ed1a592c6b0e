import type { TimerContent } from '@/platform/live-timer'
import type { ServiceContext } from '@/services/dependencies'
import { findActiveCardioSession } from '@/db/cardio/cardio-sessions'
import { computeTotals, getLastSegment } from '@/domain/cardio/cardio-session'
import { formatTimer, MS_PER_SECOND } from '@/domain/date'
import { i18n } from '@/lib/i18n'

export async function findCardioContent({ database }: ServiceContext): Promise<TimerContent | null> {
  const t = i18n.getFixedT(null, 'cardio')
  const session = await findActiveCardioSession(database)
  if (!session)
    return null
  const title = t(`types.${getLastSegment(session).type}`)
  const { durationSec } = computeTotals(session.segments)
  return session.resumedAt === null
    ? { phases: [{ title, detail: `${t('timer.paused')} · ${formatTimer(durationSec)}` }] }
    : { phases: [{ title, detail: t('areas.cardio'), startAt: session.resumedAt - durationSec * MS_PER_SECOND }] }
}
