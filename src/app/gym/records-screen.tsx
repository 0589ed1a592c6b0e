import type { PersonalRecord } from '@/domain/gym/records'
import { chunk } from 'es-toolkit/array/chunk'
import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Column } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { Metric, MetricRow } from '@/components/ui/metric'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { RECORD_KINDS } from '@/domain/gym/records'
import { useGymFormatters } from '@/hooks/gym/use-gym-formatters'
import { useStartWorkoutMenu } from '@/hooks/gym/use-start-workout-menu'
import { useRecordsQuery } from '@/hooks/queries/records'
import { useAppNavigation } from '@/hooks/use-app-navigation'

function ExerciseRecordsCard({ exerciseId, records }: { exerciseId: string, records: PersonalRecord[] }) {
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  const { formatRecord, formatRecordSet } = useGymFormatters()
  const sortedRecords = sortBy(records, [record => RECORD_KINDS.findIndex(kind => kind === record.kind)])
  return (
    <Card onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}>
      <Text variant="subheading">{records[0]?.exerciseName}</Text>
      <Column gap="sm">
        {chunk(sortedRecords, 2).map((rowRecords, rowIndex) => (
          <MetricRow key={rowIndex}>
            {rowRecords.map(record => (
              <Metric
                key={record.kind}
                title={t(`recordKinds.${record.kind}`)}
                value={formatRecord(record.kind, record.value)}
                detail={formatRecordSet(record)}
              />
            ))}
          </MetricRow>
        ))}
      </Column>
    </Card>
  )
}

export function RecordsScreen() {
  const { t } = useTranslation('gym')
  const showStartWorkoutMenu = useStartWorkoutMenu()
  const { data: records, error } = useRecordsQuery()
  const groups = records && Object.entries(groupBy(records, record => record.exerciseId))
    .map(([id, exerciseRecords]) => ({ id, records: exerciseRecords }))
  return (
    <Screen title={t('records.title')} isScrollable={false}>
      <List
        query={{ data: groups, error }}
        renderItem={group => <ExerciseRecordsCard exerciseId={group.id} records={group.records} />}
        emptyState={(
          <EmptyState
            icon="trophy-outline"
            title={t('records.emptyTitle')}
            message={t('records.emptyMessage')}
            action={{ label: t('start.title'), onPress: showStartWorkoutMenu }}
          />
        )}
      />
    </Screen>
  )
}
