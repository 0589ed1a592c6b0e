import type { WorkoutOverview } from '@/domain/gym/workout'
import { ExercisePreview } from '@/components/gym/exercise-preview'
import { Card, Divider } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { toLocalDate } from '@/domain/date'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { WorkoutMetrics } from './workout-metrics'

export function WorkoutCard({ overview }: { overview: WorkoutOverview }) {
  const navigation = useAppNavigation()
  const { formatRelativeDate, formatTime } = useFormatters()
  const dateText = formatRelativeDate(toLocalDate(overview.startedAt), useTodayDate())
  return (
    <Card
      accessibilityLabel={`${overview.name}, ${dateText}`}
      onPress={() => navigation.navigate('WorkoutSummary', { workoutId: overview.id })}
    >
      <Column>
        <Text variant="subheading">{overview.name}</Text>
        <Text variant="small" color="textSecondary">{`${dateText} · ${formatTime(overview.startedAt)}`}</Text>
      </Column>
      <WorkoutMetrics overview={overview} />
      <Divider />
      <ExercisePreview exercises={overview.exercises} />
    </Card>
  )
}
