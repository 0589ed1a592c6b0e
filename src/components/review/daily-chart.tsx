import type { ReviewPeriod } from '@/domain/review/review-period'
import { useTranslation } from 'react-i18next'
import { BarChart } from '@/components/ui/chart'
import { listDates } from '@/domain/date'
import { getChartUnit } from '@/domain/study/chart-unit'
import { useFormatters } from '@/hooks/use-formatters'

interface DailyChartProps {
  label: string
  period: ReviewPeriod
  /** One for each date of `period.calendarRange`. */
  values: number[]
  formatValue?: (value: number) => string
}

/** Renders nothing when every value is 0. */
export function DailyChart({ label, period, values, formatValue }: DailyChartProps) {
  const { formatDate } = useFormatters()
  const points = listDates(period.calendarRange).map((date, dayIndex) => ({
    label: period.unit === 'week' ? formatDate(date, 'weekdayShort') : String(dayIndex + 1),
    value: values[dayIndex] ?? 0,
  }))
  return values.some(value => value > 0) && <BarChart label={label} points={points} formatValue={formatValue} />
}

/** `values` are in seconds. */
export function DailyDurationChart({ label, period, values }: Omit<DailyChartProps, 'formatValue'>) {
  const { t } = useTranslation('study')
  const { formatNumber } = useFormatters()
  const unit = getChartUnit(Math.max(...values))
  return (
    <DailyChart
      label={label}
      period={period}
      values={values.map(durationSec => durationSec / unit.lengthSec)}
      formatValue={value => t(`progress.axisUnits.${unit.name}`, { value: formatNumber(value) })}
    />
  )
}
