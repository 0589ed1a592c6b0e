import type { StudySessionOverview } from '@/domain/study/study-session'
import { useTranslation } from 'react-i18next'
import { RunningBar } from '@/components/ui/running-bar'
import { TimerText } from '@/components/ui/timer-text'
import { getStudyPhase, getStudyTimerSec } from '@/domain/study/study-timer'
import { useActiveStudySessionQuery } from '@/hooks/queries/study'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useClockValue } from '@/hooks/use-clock'

function SessionBar({ session }: { session: StudySessionOverview }) {
  const { t } = useTranslation('study')
  const navigation = useAppNavigation()
  const phaseKind = useClockValue(now => getStudyPhase(session, now).kind)
  const isPaused = session.state === 'paused'

  return (
    <RunningBar
      icon={isPaused ? 'pause' : 'book'}
      title={`${t(isPaused ? 'timer.paused' : `phases.${phaseKind}`)} · ${session.subjectName ?? t('areas.study')}`}
      accessibilityLabel={t('timer.return')}
      onPress={() => navigation.navigate('StudyTimer')}
    >
      <TimerText variant="smallBold" color="textInverse" getDurationSec={now => getStudyTimerSec(session, now)} />
    </RunningBar>
  )
}

export function ActiveStudyBar() {
  const { data: session } = useActiveStudySessionQuery()
  return session ? <SessionBar session={session} /> : null
}
