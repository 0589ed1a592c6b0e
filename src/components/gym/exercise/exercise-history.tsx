import type { ReactNode } from 'react'
import type { Exercise, SetMetricKind } from '@/domain/gym/exercise'
import type { ExerciseSession } from '@/domain/gym/exercise-session'
import { useTranslation } from 'react-i18next'
import { LoggedSets } from '@/components/gym/history/logged-sets'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Column, Row } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { toLocalDate } from '@/domain/date'
import { useExerciseHistoryQuery } from '@/hooks/queries/workouts'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useFormatters } from '@/hooks/use-formatters'

function SessionCard({ session, setMetricKind }: { session: ExerciseSession, setMetricKind: SetMetricKind }) {
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  const { formatDate, formatVolume } = useFormatters()
  const { oneRepMaxKg } = session
  return (
    <Card style={{ gap: SPACING.sm }} onPress={() => navigation.push('WorkoutSummary', { workoutId: session.id })}>
      <Row align="flex-start">
        <Column isFlexible>
          <Text variant="bodyBold">{formatDate(toLocalDate(session.startedAt))}</Text>
          <Text variant="small" color="textSecondary" numberOfLines={1}>{session.workoutName}</Text>
        </Column>
        {oneRepMaxKg !== null && (
          <Column align="flex-end">
            <Text variant="bodyBold" isTabular>{formatVolume(oneRepMaxKg)}</Text>
            <Text variant="small" color="textSecondary">{t('exercise.oneRepMax')}</Text>
          </Column>
        )}
      </Row>
      <LoggedSets sets={session.sets} setMetricKind={setMetricKind} />
      {session.note !== '' && <Text variant="small" color="textSecondary">{session.note}</Text>}
    </Card>
  )
}

export function ExerciseHistory({ exercise, header }: { exercise: Exercise, header: ReactNode }) {
  const { t } = useTranslation('gym')
  const query = useExerciseHistoryQuery(exercise.id)
  return (
    <List
      query={query}
      header={header}
      renderItem={session => <SessionCard session={session} setMetricKind={exercise.setMetricKind} />}
      emptyState={<EmptyState icon="time-outline" title={t('exercise.noHistoryTitle')} message={t('exercise.noHistory')} />}
    />
  )
}
