import type { HabitStatus } from '@/domain/habits/habit'
import { useTranslation } from 'react-i18next'
import { Card, Divider } from '@/components/ui/card'
import { DayPills } from '@/components/ui/day-pills'
import { IconBadge } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Metric, MetricRow } from '@/components/ui/metric'
import { StackingRow } from '@/components/ui/stacking-row'
import { Text } from '@/components/ui/text'
import { getWeekRange, listDates } from '@/domain/date'
import { getHabitDayStatus } from '@/domain/habits/day-status'
import { useHabitFormatters } from '@/hooks/habits/use-habit-formatters'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useWeekStartsOn } from '@/hooks/use-settings'
import { HabitCheckButton } from './habit-check-button'
import { RelapseButton } from './relapse-button'

function WeekPills({ status }: { status: HabitStatus }) {
  const { t } = useTranslation('habits')
  const todayDate = useTodayDate()
  const days = listDates(getWeekRange(todayDate, useWeekStartsOn())).map((date) => {
    const dayStatus = getHabitDayStatus(status, date, todayDate)
    return { date, status: dayStatus, statusLabel: t(`dayStatuses.${dayStatus}`) }
  })
  return <DayPills days={days} />
}

function StatisticsRow({ status }: { status: HabitStatus }) {
  const { habit, bestStreak, bestStreakPeriod, completionRate, totalCount } = status
  const { t } = useTranslation('habits')
  const { formatNumber } = useFormatters()
  const { formatCount, formatStreak } = useHabitFormatters()
  const isAnti = habit.kind === 'anti'
  const formatRate = (rate: number | null) => rate === null ? '—' : t('statistics.percent', { percent: Math.round(rate * 100) })

  return (
    <MetricRow>
      <Metric title={t(isAnti ? 'statistics.bestRun' : 'statistics.best')} value={formatStreak(bestStreakPeriod, bestStreak)} />
      {!isAnti && (
        <Metric
          title={t('statistics.rate')}
          value={formatRate(completionRate)}
          detail={habit.unit === ''
            ? t('statistics.total', { count: totalCount })
            : t('statistics.totalAmount', { amount: formatCount(habit, totalCount) })}
        />
      )}
      {isAnti && <Metric title={t('statistics.relapses')} value={formatNumber(totalCount)} />}
    </MetricRow>
  )
}

export function HabitStreakCard({ status }: { status: HabitStatus }) {
  const { habit, streak, isPeriodMet } = status
  const { t } = useTranslation('habits')
  const { formatStreak, formatPeriodProgress } = useHabitFormatters()
  const isAnti = habit.kind === 'anti'
  const streakText = formatStreak(habit.period, streak)
  const logButton = isAnti ? <RelapseButton status={status} /> : <HabitCheckButton status={status} />

  return (
    <Card>
      <StackingRow gap="md" trailing={!habit.isArchived && logButton}>
        <Row gap="md">
          <IconBadge name={isAnti ? 'shield-checkmark' : 'flame'} tone="streak" />
          <Column isFlexible>
            <Text variant="heading" aria-label={`${t('statistics.current')}: ${streakText}`}>{streakText}</Text>
            <Text variant="small" color={isPeriodMet ? 'success' : 'textSecondary'}>{formatPeriodProgress(status)}</Text>
          </Column>
        </Row>
      </StackingRow>
      {!isAnti && <WeekPills status={status} />}
      <Divider />
      <StatisticsRow status={status} />
    </Card>
  )
}
