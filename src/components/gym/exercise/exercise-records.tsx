import type { Exercise } from '@/domain/gym/exercise'
import type { PersonalRecord, RecordKind } from '@/domain/gym/records'
import type { NumberRange } from '@/domain/number'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { QueryFallback } from '@/components/ui/query-state'
import { SectionHeader } from '@/components/ui/section-header'
import { toLocalDate } from '@/domain/date'
import { computeRecordRange, computeRecordSeries, listSeriesKinds, RECORD_KINDS, RECORD_RANGE_DAY_COUNT } from '@/domain/gym/records'
import { useGymFormatters } from '@/hooks/gym/use-gym-formatters'
import { useExerciseRecordsQuery, useExerciseSummariesQuery, useMinAssistanceQuery } from '@/hooks/queries/records'
import { useFormatters } from '@/hooks/use-formatters'
import { ExerciseMusclesCard } from './exercise-muscles-card'
import { RecordChartCard } from './record-chart-card'

function RecordRow({ kind, record, range }: { kind: RecordKind, record?: PersonalRecord, range: NumberRange | null }) {
  const { t } = useTranslation('gym')
  const { formatDate } = useFormatters()
  const { formatRecord, formatRecordSet } = useGymFormatters()
  const title = t(`recordKinds.${kind}`)
  if (!record)
    return <ListRow title={title} value="—" />

  const dateText = [formatDate(toLocalDate(record.achievedAt)), formatRecordSet(record)].filter(Boolean).join(' · ')
  const rangeText = range && t('records.range', {
    min: formatRecord(kind, range.min),
    max: formatRecord(kind, range.max),
  })
  const subtitle = [dateText, rangeText].filter(Boolean).join('\n')
  return <ListRow title={title} subtitle={subtitle} value={formatRecord(kind, record.value)} />
}

function MinAssistanceRow({ exerciseId }: { exerciseId: string }) {
  const { t } = useTranslation('gym')
  const { formatDate, formatWeight } = useFormatters()
  const { data: point } = useMinAssistanceQuery(exerciseId)
  const title = t('recordKinds.minAssistance')
  return point
    ? <ListRow title={title} subtitle={formatDate(toLocalDate(point.startedAt))} value={formatWeight(point.value)} />
    : <ListRow title={title} value="—" />
}

/** With history, the chart renders first; without it, the muscles do. */
export function ExerciseRecords({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation('gym')
  const recordsQuery = useExerciseRecordsQuery(exercise.id)
  const summariesQuery = useExerciseSummariesQuery(exercise.id, RECORD_RANGE_DAY_COUNT)
  const records = recordsQuery.data
  const summaries = summariesQuery.data
  if (!records || !summaries)
    return <QueryFallback query={records ? summariesQuery : recordsQuery} />

  const findRecord = (kind: RecordKind) => records.find(record => record.kind === kind)
  const kinds = exercise.setMetricKind === 'duration' ? ['maxDuration' as const, ...RECORD_KINDS] : [...RECORD_KINDS]
  const totalVolumeKg = findRecord('volume')?.value ?? 0
  const seriesKinds = listSeriesKinds(exercise.setMetricKind, kinds.filter(findRecord))
  const hasHistory = records.length > 0
  return (
    <>
      {hasHistory
        ? <RecordChartCard exerciseId={exercise.id} kinds={seriesKinds} totalVolumeKg={totalVolumeKg} />
        : <ExerciseMusclesCard exercise={exercise} />}
      <SectionHeader title={t('records.title')} />
      <Card isList>
        {exercise.setMetricKind === 'assisted' && <MinAssistanceRow exerciseId={exercise.id} />}
        {kinds.map(kind => (
          <RecordRow
            key={kind}
            kind={kind}
            record={findRecord(kind)}
            range={computeRecordRange(computeRecordSeries(summaries, kind, totalVolumeKg))}
          />
        ))}
      </Card>
      {hasHistory && <ExerciseMusclesCard exercise={exercise} />}
    </>
  )
}
