import { useTranslation } from 'react-i18next'
import { RunningBar } from '@/components/ui/running-bar'
import { TimerText } from '@/components/ui/timer-text'
import { computeActiveSec, getLastSegment } from '@/domain/cardio/cardio-session'
import { CARDIO_ICONS } from '@/hooks/cardio/use-cardio-formatters'
import { useActiveCardioQuery } from '@/hooks/queries/cardio'
import { useAppNavigation } from '@/hooks/use-app-navigation'

export function ActiveCardioBar() {
  const { t } = useTranslation('cardio')
  const navigation = useAppNavigation()
  const { data: session } = useActiveCardioQuery()
  if (!session)
    return null
  const { type } = getLastSegment(session)
  return (
    <RunningBar
      icon={session.resumedAt === null ? 'pause' : CARDIO_ICONS[type]}
      title={t(`types.${type}`)}
      accessibilityLabel={t('timer.return')}
      onPress={() => navigation.navigate('CardioSession', { sessionId: session.id })}
    >
      <TimerText variant="smallBold" color="textInverse" getDurationSec={now => computeActiveSec(session, now)} />
    </RunningBar>
  )
}
