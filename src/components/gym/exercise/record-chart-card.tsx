import type { RecordPoint, SeriesKind } from '@/domain/gym/records'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PeriodControl } from '@/components/gym/period-control'
import { Card } from '@/components/ui/card'
import { LineChart } from '@/components/ui/chart'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { Column } from '@/components/ui/layout'
import { QueryState } from '@/components/ui/query-state'
import { Text } from '@/components/ui/text'
import { formatTimer, toLocalDate } from '@/domain/date'
import { computeRecordSeries, downsampleSeries, getProgressSign, RECORD_RANGE_DAY_COUNT } from '@/domain/gym/records'
import { convertFromKg } from '@/domain/units'
import { useGymFormatters } from '@/hooks/gym/use-gym-formatters'
import { useExerciseSummariesQuery } from '@/hooks/queries/records'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting } from '@/hooks/use-settings'

interface RecordChartProps {
  kind: SeriesKind
  points: RecordPoint[]
  dateStyle: 'short' | 'medium'
}

function RecordChart({ kind, points, dateStyle }: RecordChartProps) {
  const { t } = useTranslation('gym')
  const { formatDate } = useFormatters()
  const { formatRecord } = useGymFormatters()
  const weightUnit = useSetting('weightUnit')
  const [firstPoint] = points
  const lastPoint = points.at(-1)
  if (!firstPoint || !lastPoint)
    return <Text color="textSecondary" isCentered>{t(kind === 'oneRepMax' ? 'records.noEstimate' : 'records.noSessions')}</Text>

  const headline = <Text variant="title" isTabular>{formatRecord(kind, lastPoint.value)}</Text>
  if (points.length === 1) {
    return (
      <Column>
        {headline}
        <Text variant="small" color="textSecondary">{t('records.singleSession')}</Text>
      </Column>
    )
  }

  const change = lastPoint.value - firstPoint.value
  const isWeight = kind !== 'maxReps' && kind !== 'maxDuration'
  return (
    <>
      <Column>
        {headline}
        <Text variant="small" color={change * getProgressSign(kind) > 0 ? 'success' : 'textSecondary'}>
          {t('records.change', {
            change: (change < 0 ? '−' : '+') + formatRecord(kind, Math.abs(change)),
            date: formatDate(toLocalDate(firstPoint.startedAt), dateStyle),
          })}
        </Text>
      </Column>
      <LineChart
        label={t(`recordKinds.${kind}`)}
        points={downsampleSeries(points, kind).map(({ startedAt, value }) => ({
          label: formatDate(toLocalDate(startedAt), dateStyle),
          value: isWeight ? convertFromKg(value, weightUnit) : value,
        }))}
        formatValue={kind === 'maxDuration' ? formatTimer : undefined}
      />
    </>
  )
}

interface RecordChartCardProps {
  exerciseId: string
  kinds: readonly SeriesKind[]
  totalVolumeKg: number
}

export function RecordChartCard({ exerciseId, kinds, totalVolumeKg }: RecordChartCardProps) {
  const { t } = useTranslation('gym')
  const [selectedKind, setSelectedKind] = useState(kinds[0] ?? 'maxWeight')
  const [dayCount, setDayCount] = useState<number | null>(RECORD_RANGE_DAY_COUNT)
  const query = useExerciseSummariesQuery(exerciseId, dayCount)
  return (
    <Card>
      <ChipGroup isScrollable>
        {kinds.map(kind => (
          <Chip
            key={kind}
            role="radio"
            label={t(`recordKinds.${kind}`)}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </ChipGroup>
      <QueryState query={query}>
        {summaries => (
          <RecordChart
            kind={selectedKind}
            points={computeRecordSeries(summaries, selectedKind, totalVolumeKg)}
            dateStyle={dayCount === null ? 'medium' : 'short'}
          />
        )}
      </QueryState>
      <PeriodControl dayCount={dayCount} onChange={setDayCount} />
    </Card>
  )
}
