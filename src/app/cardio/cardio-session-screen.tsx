import type { ScreenProps } from '@/config/routes'
import { useTranslation } from 'react-i18next'
import { CardioSummaryView } from '@/components/cardio/cardio-summary-view'
import { CardioTimerView } from '@/components/cardio/cardio-timer-view'
import { QueryScreen } from '@/components/ui/query-state'
import { useCardioSessionQuery } from '@/hooks/queries/cardio'

export function CardioSessionScreen({ route }: ScreenProps<'CardioSession'>) {
  const { t } = useTranslation()
  const query = useCardioSessionQuery(route.params.sessionId)
  return (
    <QueryScreen title={t('areas.cardio')} query={query}>
      {session => session.endedAt === null ? <CardioTimerView session={session} /> : <CardioSummaryView session={session} />}
    </QueryScreen>
  )
}
