import { useTranslation } from 'react-i18next'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { RECORD_RANGE_DAY_COUNT } from '@/domain/gym/records'

interface PeriodControlProps {
  /** null is all time. */
  dayCount: number | null
  onChange: (dayCount: number | null) => void
}

/** Selects the period of a chart. */
export function PeriodControl({ dayCount, onChange }: PeriodControlProps) {
  const { t } = useTranslation('gym')
  return (
    <SegmentedControl
      label={t('records.period')}
      options={[
        { value: RECORD_RANGE_DAY_COUNT, label: t('records.periods.quarter') },
        { value: 365, label: t('records.periods.year') },
        { value: null, label: t('records.periods.all') },
      ]}
      value={dayCount}
      onChange={onChange}
    />
  )
}
