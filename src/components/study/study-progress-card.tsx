import type { StudyPeriod } from '@/domain/study/study-session'
import type { StudyProgress } from '@/services/study/study-progress'
import { sumBy } from 'es-toolkit/math/sumBy'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { BarChart } from '@/components/ui/chart'
import { LabelledBar } from '@/components/ui/labelled-bar'
import { Metric, MetricRow } from '@/components/ui/metric'
import { QueryState } from '@/components/ui/query-state'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { getChartUnit } from '@/domain/study/chart-unit'
import { STUDY_PERIODS } from '@/domain/study/study-session'
import { useStudyProgressQuery } from '@/hooks/queries/study'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'

const DATE_STYLE_BY_PERIOD = { week: 'weekdayShort', month: 'short', year: 'monthShort' } as const

function ProgressCharts({ period, subjects, intervals }: StudyProgress) {
  const { t } = useTranslation('study')
  const { colors, swatches } = useTheme()
  const { formatDate, formatDuration, formatNumber } = useFormatters()
  const totalSec = sumBy(subjects, subject => subject.focusSec)

  if (totalSec === 0)
    return <Text color="textSecondary">{t('progress.empty')}</Text>
  const unit = getChartUnit(Math.max(...intervals.map(interval => interval.focusSec)))
  const formatValue = (value: number) => t(`progress.axisUnits.${unit.name}`, { value: formatNumber(value) })
  const points = intervals.map(({ startDate, focusSec }) => ({
    label: formatDate(startDate, DATE_STYLE_BY_PERIOD[period]),
    value: focusSec / unit.lengthSec,
  }))
  return (
    <>
      <MetricRow><Metric title={t('focusTime')} value={formatDuration(totalSec)} /></MetricRow>
      <BarChart label={t('focusTime')} points={points} formatValue={formatValue} />
      {subjects.map(({ subjectId, subjectName, subjectColor, focusSec }) => (
        <LabelledBar
          key={subjectId ?? 'none'}
          label={subjectName ?? t('noSubject')}
          value={formatDuration(focusSec)}
          fraction={focusSec / totalSec}
          color={subjectColor ? swatches[subjectColor] : colors.outline}
        />
      ))}
    </>
  )
}

export function StudyProgressCard() {
  const { t } = useTranslation('study')
  const [period, setPeriod] = useState<StudyPeriod>('week')
  const query = useStudyProgressQuery(period)

  return (
    <Card>
      <QueryState query={query}>{progress => <ProgressCharts {...progress} />}</QueryState>
      <SegmentedControl
        label={t('progress.period')}
        options={STUDY_PERIODS.map(value => ({ value, label: t(`progress.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
    </Card>
  )
}
