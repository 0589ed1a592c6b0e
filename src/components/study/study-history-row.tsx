import type { StudySessionOverview } from '@/domain/study/study-session'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ColorDot } from '@/components/ui/color-dot'
import { ListRow } from '@/components/ui/list-row'
import { MS_PER_SECOND } from '@/domain/date'
import { useDeleteStudySessionMutation } from '@/hooks/queries/study'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useDateTimeFormatter } from '@/hooks/use-date-time-formatter'
import { useFormatters } from '@/hooks/use-formatters'

export function StudyHistoryRow({ session, onPress }: { session: StudySessionOverview, onPress: () => void }) {
  const { t } = useTranslation('study')
  const { confirmDelete } = useConfirmations()
  const { formatDuration } = useFormatters()
  const formatDateTime = useDateTimeFormatter()
  const deleteStudySessionMutation = useDeleteStudySessionMutation()
  const startText = formatDateTime(session.startedAt)
  const name = session.subjectName ?? t('noSubject')

  async function requestDeletion() {
    if (await confirmDelete(`${name}, ${startText}`, t('history.deleteMessage')))
      deleteStudySessionMutation.mutate(session.id)
  }

  return (
    <Card isList>
      <ListRow
        title={name}
        subtitle={session.state === 'cancelled' ? `${startText} · ${t('endStates.cancelled')}` : startText}
        value={formatDuration(session.focusMs / MS_PER_SECOND)}
        leading={session.subjectColor && <ColorDot color={session.subjectColor} />}
        trailing={(
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            label={t('history.delete', { name })}
            onPress={requestDeletion}
          />
        )}
        onPress={onPress}
      />
    </Card>
  )
}
