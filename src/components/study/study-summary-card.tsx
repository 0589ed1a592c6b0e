import type { StudySession } from '@/domain/study/study-session'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon'
import { LabelledBar } from '@/components/ui/labelled-bar'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { MS_PER_SECOND } from '@/domain/date'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'

/** An ended session's focus time against its plan. */
export function StudySummaryCard({ session }: { session: StudySession }) {
  const { t } = useTranslation('study')
  const { colors } = useTheme()
  const { formatDuration, formatTime } = useFormatters()
  const isDone = session.state === 'done'
  const tone = isDone ? 'success' : 'accent'
  const focusSec = session.focusMs / MS_PER_SECOND
  const plannedSec = session.focusMin * session.roundCount * 60
  const duration = formatDuration(focusSec)

  return (
    <Card>
      <Row gap="md">
        <IconBadge name={isDone ? 'trophy' : 'flag'} size={56} tone={tone} />
        <Column isFlexible>
          <Text role="heading" variant="heading">{t(isDone ? 'endStates.done' : 'endStates.cancelled')}</Text>
          <Text color="textSecondary">{t('timer.summary', { duration })}</Text>
        </Column>
      </Row>
      {session.mode === 'rounds' && (
        <LabelledBar
          label={`${formatTime(session.startedAt)}–${formatTime(session.checkpointAt)}`}
          value={t('timer.ofPlan', { duration, plannedDuration: formatDuration(plannedSec) })}
          fraction={focusSec / plannedSec}
          color={colors[tone]}
        />
      )}
    </Card>
  )
}
