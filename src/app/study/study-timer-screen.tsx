import type { StudySession, StudySessionOverview } from '@/domain/study/study-session'
import { useTranslation } from 'react-i18next'
import { AppBlockNotice } from '@/components/focus/app-block-notice'
import { NotificationNotice } from '@/components/permissions/notification-notice'
import { ExpiredStopwatchNotice } from '@/components/study/expired-stopwatch-notice'
import { StudyProgressCard } from '@/components/study/study-progress-card'
import { StudySummaryCard } from '@/components/study/study-summary-card'
import { StudyTimerCard } from '@/components/study/study-timer-card'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { Metric, MetricRow } from '@/components/ui/metric'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { MS_PER_MINUTE } from '@/domain/date'
import { isStudySessionActive } from '@/domain/study/study-session'
import { advanceStudySession, computeStudyEndAt } from '@/domain/study/study-timer'
import { useLatestStudySessionQuery, useRunStudyCommandMutation } from '@/hooks/queries/study'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useClockValue } from '@/hooks/use-clock'
import { useDialogs } from '@/hooks/use-dialogs'
import { useFormatters } from '@/hooks/use-formatters'

function TimerControls({ session }: { session: StudySession }) {
  const { t } = useTranslation('study')
  const { requestConfirmation } = useDialogs()
  const runStudyCommandMutation = useRunStudyCommandMutation()
  const skipPhase = () => runStudyCommandMutation.mutate('skip')

  async function requestEnd() {
    const isConfirmed = await requestConfirmation({
      title: t('timer.endTitle'),
      message: t('timer.endMessage'),
      confirmLabel: t('timer.endConfirm'),
      isDestructive: true,
    })
    if (isConfirmed)
      runStudyCommandMutation.mutate('cancel')
  }

  return (
    <>
      {session.state === 'paused'
        ? <Button icon="play" label={t('timer.resume')} onPress={() => runStudyCommandMutation.mutate('resume')} />
        : <Button icon="pause" label={t('timer.pause')} onPress={() => runStudyCommandMutation.mutate('pause')} />}
      {session.mode === 'rounds'
        ? (
            <Row isWrapping>
              <Button icon="stop" label={t('timer.end')} variant="secondary" isFlexible onPress={requestEnd} />
              <Button icon="play-skip-forward" label={t('timer.skip')} variant="secondary" isFlexible onPress={skipPhase} />
            </Row>
          )
        : <Button icon="stop" label={t('timer.finish')} variant="secondary" onPress={skipPhase} />}
    </>
  )
}

function SessionMetrics({ session }: { session: StudySession }) {
  const { t } = useTranslation('study')
  const { formatDuration, formatTime } = useFormatters()
  const focusMin = useClockValue(now => Math.floor(advanceStudySession(session, now).focusMs / MS_PER_MINUTE))
  const endText = session.state === 'running' ? formatTime(computeStudyEndAt(session)) : '—'

  return (
    <Card>
      <MetricRow>
        <Metric title={t('focusTime')} value={formatDuration(focusMin * 60)} />
        {session.mode === 'rounds'
          ? <Metric title={t('timer.endsAt')} value={endText} />
          : <Metric title={t('timer.startedAt')} value={formatTime(session.startedAt)} />}
      </MetricRow>
    </Card>
  )
}

function StudyTimerContent({ session }: { session: StudySessionOverview }) {
  const { t } = useTranslation('study')
  const navigation = useAppNavigation()
  const title = session.subjectName ?? t('areas.study')

  if (!isStudySessionActive(session)) {
    // The key resets the scroll position, which would otherwise hide the summary.
    return (
      <Screen key="summary" title={title} footer={<Button label={t('actions.done')} onPress={navigation.goBack} />}>
        <ExpiredStopwatchNotice />
        <StudySummaryCard session={session} />
        <StudyProgressCard />
      </Screen>
    )
  }
  return (
    <Screen title={title} footer={<TimerControls session={session} />}>
      <StudyTimerCard session={session} />
      <SessionMetrics session={session} />
      <AppBlockNotice reason="study" />
      <NotificationNotice />
    </Screen>
  )
}

export function StudyTimerScreen() {
  const { t } = useTranslation()
  const query = useLatestStudySessionQuery()
  return <QueryScreen title={t('areas.study')} query={query}>{session => <StudyTimerContent session={session} />}</QueryScreen>
}
