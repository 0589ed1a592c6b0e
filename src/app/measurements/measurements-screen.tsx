import type { Measurement, MeasurementKind } from '@/domain/measurements/measurement'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { MeasurementChartCard } from '@/components/measurements/measurement-chart-card'
import { MeasurementSheet } from '@/components/measurements/measurement-sheet'
import { IconButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { FilterChips } from '@/components/ui/filter-chips'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { Toolbar } from '@/components/ui/toolbar'
import { MEASUREMENT_KINDS } from '@/domain/measurements/measurement'
import { useMeasurementUnit } from '@/hooks/measurements/use-measurement-unit'
import { useMeasurementHistoryQuery } from '@/hooks/queries/measurements'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'

interface MeasurementHistoryProps {
  kind: MeasurementKind
  onOpenSheet: (measurement?: Measurement) => void
}

function MeasurementHistory({ kind, onOpenSheet }: MeasurementHistoryProps) {
  const { t } = useTranslation('measurements')
  const { formatRelativeDate } = useFormatters()
  const { formatMeasurement } = useMeasurementUnit(kind)
  const todayDate = useTodayDate()
  const query = useMeasurementHistoryQuery(kind)
  return (
    <List
      query={query}
      gap={0}
      header={Boolean(query.data?.length) && <MeasurementChartCard kind={kind} />}
      renderItem={measurement => (
        <ListRow
          title={formatRelativeDate(measurement.date, todayDate)}
          value={formatMeasurement(measurement.value)}
          hasChevron
          onPress={() => onOpenSheet(measurement)}
        />
      )}
      emptyState={(
        <EmptyState
          icon="scale-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('addFirst'), onPress: () => onOpenSheet() }}
        />
      )}
    />
  )
}

export function MeasurementsScreen() {
  const { t } = useTranslation('measurements')
  const [kind, setKind] = useState<MeasurementKind>('weight')
  const [sheet, setSheet] = useState<{ measurement?: Measurement } | null>(null)
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      actions={<IconButton icon="add" label={t('add')} isFilled onPress={() => setSheet({})} />}
    >
      <Toolbar>
        <FilterChips
          options={MEASUREMENT_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </Toolbar>
      {/* The key keeps the previous kind's values from showing in the new kind's unit while it loads. */}
      <MeasurementHistory key={kind} kind={kind} onOpenSheet={measurement => setSheet({ measurement })} />
      {sheet && <MeasurementSheet kind={kind} measurement={sheet.measurement} onClose={() => setSheet(null)} />}
    </Screen>
  )
}
