import type { ScreenProps } from '@/config/routes'
import type { CardioSession } from '@/domain/cardio/cardio-session'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CardioSummaryView } from '@/components/cardio/cardio-summary-view'
import { CardioTimerView } from '@/components/cardio/cardio-timer-view'
import { StaleCardioView } from '@/components/cardio/stale-cardio-view'
import { QueryScreen } from '@/components/ui/query-state'
import { isTimerStale } from '@/domain/cardio/cardio-session'
import { useCardioSessionQuery } from '@/hooks/queries/cardio'
import { useClockValue } from '@/hooks/use-clock'

function ActiveCardioView({ session }: { session: CardioSession }) {
  const [isContinued, setIsContinued] = useState(false)
  const isStale = useClockValue(now => isTimerStale(session, now))
  return isStale && !isContinued
    ? <StaleCardioView session={session} onContinue={() => setIsContinued(true)} />
    : <CardioTimerView session={session} />
}

export function CardioSessionScreen({ route }: ScreenProps<'CardioSession'>) {
  const { t } = useTranslation()
  const query = useCardioSessionQuery(route.params.sessionId)
  return (
    <QueryScreen title={t('areas.cardio')} query={query}>
      {session => session.endedAt === null ? <ActiveCardioView session={session} /> : <CardioSummaryView session={session} />}
    </QueryScreen>
  )
}
