import type { PersonalRecord } from '@/domain/gym/records'
import type { WorkoutExercise } from '@/domain/gym/workout'
import { useTranslation } from 'react-i18next'
import { SupersetLabel } from '@/components/gym/superset-label'
import { Card, Divider } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { isSetDone } from '@/domain/gym/workout'
import { useGymFormatters } from '@/hooks/gym/use-gym-formatters'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { LoggedSets } from './logged-sets'

interface LoggedExerciseCardProps {
  exercise: WorkoutExercise
  supersetLetter: string | null
  /** The records that this workout holds for the exercise. */
  records: readonly PersonalRecord[]
}

export function LoggedExerciseCard({ exercise, supersetLetter, records }: LoggedExerciseCardProps) {
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  const { formatRecord, formatRecordSet } = useGymFormatters()
  return (
    <Card
      style={{ gap: SPACING.sm }}
      onPress={() => navigation.push('ExerciseDetail', { exerciseId: exercise.exerciseId })}
    >
      <Column>
        <Text variant="bodyBold">{exercise.name}</Text>
        <SupersetLabel letter={supersetLetter} />
        {exercise.note !== '' && <Text variant="small" color="textSecondary">{exercise.note}</Text>}
      </Column>
      <LoggedSets sets={exercise.sets.filter(isSetDone)} setMetricKind={exercise.setMetricKind} />
      {records.length > 0 && <Divider />}
      {records.map(record => (
        <Row key={record.kind}>
          <Icon name="trophy" size={16} color="streak" />
          <Text variant="smallBold" color="streak" isFlexible>
            {`${t(`recordKinds.${record.kind}`)}: ${formatRecord(record.kind, record.value)}`}
            {record.reps !== null && ` (${formatRecordSet(record)})`}
          </Text>
        </Row>
      ))}
    </Card>
  )
}
