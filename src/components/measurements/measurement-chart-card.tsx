import type { MeasurementKind, TrendPoint } from '@/domain/measurements/measurement'
import { chunk } from 'es-toolkit/array/chunk'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PeriodControl } from '@/components/gym/period-control'
import { Card } from '@/components/ui/card'
import { LineChart } from '@/components/ui/chart'
import { FilterChips } from '@/components/ui/filter-chips'
import { Metric, MetricRow } from '@/components/ui/metric'
import { QueryState } from '@/components/ui/query-state'
import { Text } from '@/components/ui/text'
import { MAX_CHART_POINT_COUNT, RECORD_RANGE_DAY_COUNT } from '@/domain/gym/records'
import { convertToUnit } from '@/domain/measurements/measurement'
import { useMeasurementUnit } from '@/hooks/measurements/use-measurement-unit'
import { useMeasurementTrendQuery } from '@/hooks/queries/measurements'
import { useFormatters } from '@/hooks/use-formatters'

interface TrendChartProps {
  kind: MeasurementKind
  points: TrendPoint[]
  dateStyle: 'short' | 'medium'
}

function TrendChart({ kind, points, dateStyle }: TrendChartProps) {
  const { t } = useTranslation(['measurements', 'gym'])
  const { formatDate } = useFormatters()
  const { unit, formatMeasurement } = useMeasurementUnit(kind)
  const [seriesName, setSeriesName] = useState<'value' | 'average'>('value')
  const [firstPoint] = points
  const lastPoint = points.at(-1)
  if (!firstPoint || !lastPoint)
    return <Text color="textSecondary" isCentered>{t('emptyPeriod')}</Text>

  const hasHistory = points.length > 1
  const change = lastPoint.average - firstPoint.average
  const changeText = t('gym:records.change', {
    change: (change < 0 ? '−' : '+') + formatMeasurement(Math.abs(change), 1),
    date: formatDate(firstPoint.date, dateStyle),
  })
  const chartPoints = chunk(points, Math.ceil(points.length / MAX_CHART_POINT_COUNT))
    .map(bucket => bucket.at(-1)!)
    .map(point => ({ date: point.date, label: formatDate(point.date, dateStyle), value: convertToUnit(point[seriesName], unit) }))
  return (
    <>
      <MetricRow>
        <Metric title={t('latest')} value={formatMeasurement(lastPoint.value)} detail={formatDate(lastPoint.date, dateStyle)} />
        <Metric
          title={t('average')}
          value={formatMeasurement(lastPoint.average, 1)}
          detail={hasHistory ? changeText : undefined}
        />
      </MetricRow>
      {hasHistory && (
        <>
          <FilterChips
            options={[{ value: 'value', label: t('daily') }, { value: 'average', label: t('average') }] as const}
            value={seriesName}
            onChange={setSeriesName}
          />
          <LineChart label={t(`kinds.${kind}`)} points={chartPoints} />
        </>
      )}
    </>
  )
}

export function MeasurementChartCard({ kind }: { kind: MeasurementKind }) {
  const [dayCount, setDayCount] = useState<number | null>(RECORD_RANGE_DAY_COUNT)
  const query = useMeasurementTrendQuery(kind, dayCount)
  return (
    <Card>
      <QueryState query={query}>
        {points => <TrendChart kind={kind} points={points} dateStyle={dayCount === null ? 'medium' : 'short'} />}
      </QueryState>
      <PeriodControl dayCount={dayCount} onChange={setDayCount} />
    </Card>
  )
}
