import type { CardioSession } from '@/domain/cardio/cardio-session'
import { useTranslation } from 'react-i18next'
import { HealthNotice } from '@/components/health/health-notice'
import { HealthSummary } from '@/components/health/health-summary'
import { Button, IconButton } from '@/components/ui/button'
import { Card, Divider } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { Text } from '@/components/ui/text'
import { computeTotals } from '@/domain/cardio/cardio-session'
import { toLocalDate } from '@/domain/date'
import { useCardioFormatters } from '@/hooks/cardio/use-cardio-formatters'
import { useDeleteCardioMutation } from '@/hooks/queries/cardio'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFormatters } from '@/hooks/use-formatters'
import { CardioMetrics } from './cardio-metrics'
import { SegmentList } from './segment-list'

export function CardioSummaryView({ session }: { session: CardioSession }) {
  const { t } = useTranslation('cardio')
  const navigation = useAppNavigation()
  const { formatDate, formatTime } = useFormatters()
  const { confirmDelete } = useConfirmations()
  const deleteCardioMutation = useDeleteCardioMutation()
  const title = useCardioFormatters().formatTitle(session.segments)
  const openEditor = () => navigation.navigate('CardioEditor', { sessionId: session.id })

  async function requestDeletion() {
    if (await confirmDelete(title))
      deleteCardioMutation.mutate(session.id)
  }

  return (
    <Screen
      title={title}
      subtitle={`${formatDate(toLocalDate(session.startedAt))} · ${formatTime(session.startedAt)}`}
      actions={(
        <>
          <IconButton icon="create-outline" label={t('actions.edit')} onPress={openEditor} />
          <IconButton icon="trash-outline" color="danger" label={t('actions.delete')} onPress={requestDeletion} />
        </>
      )}
    >
      <Card>
        <CardioMetrics segments={session.segments} />
        <Divider />
        <HealthSummary workoutId={session.id} />
        {session.note !== '' && <Text color="textSecondary">{session.note}</Text>}
      </Card>
      {computeTotals(session.segments).distanceM === null && (
        <Button icon="add" label={t('segments.addDistance')} variant="secondary" onPress={openEditor} />
      )}
      <SectionHeader title={t('segments.title')} />
      <SegmentList session={session} />
      <HealthNotice />
    </Screen>
  )
}
