import type { ReactNode } from 'react'
import type { RouteTarget } from '@/config/routes'
import type { HabitPeriod, HabitStatus } from '@/domain/habits/habit'
import { orderBy } from 'es-toolkit/array/orderBy'
import { useTranslation } from 'react-i18next'
import { ResultPills } from '@/components/focus/result-pills'
import { DayPills } from '@/components/ui/day-pills'
import { IconBadge } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { QueryFallback } from '@/components/ui/query-state'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { AREA_LINKS } from '@/config/area-links'
import { getTrailingRange, listDates } from '@/domain/date'
import { getHabitDayStatus } from '@/domain/habits/day-status'
import { useHabitFormatters } from '@/hooks/habits/use-habit-formatters'
import { useAppGroupsQuery } from '@/hooks/queries/focus'
import { useHabitStatusesQuery } from '@/hooks/queries/habits'
import { useOpenTarget } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { CardMessage, DashboardCard } from './dashboard-card'

interface Streak {
  id: string
  name: string
  count: number
  period: HabitPeriod
  target: RouteTarget
  areaTarget: RouteTarget
  pills: ReactNode
}

const MAX_STREAK_COUNT = 3
const DAY_COUNT_BY_PERIOD: Record<HabitPeriod, number> = { daily: 1, weekly: 7, monthly: 30 }

function listLongestStreaks(streaks: Streak[]): Streak[] {
  const runningStreaks = streaks.filter(streak => streak.count > 0)
  const countDays = ({ count, period }: Streak) => count * DAY_COUNT_BY_PERIOD[period]
  return orderBy(runningStreaks, [countDays], ['desc']).slice(0, MAX_STREAK_COUNT)
}

function HabitPills({ habitStatus }: { habitStatus: HabitStatus }) {
  const { t } = useTranslation('dashboard')
  const todayDate = useTodayDate()
  const days = listDates(getTrailingRange(todayDate, 7)).map((date) => {
    const status = getHabitDayStatus(habitStatus, date, todayDate)
    return { date, status, statusLabel: t(`dayStatuses.${status}`) }
  })
  return <DayPills days={days} />
}

function StreakList({ streaks }: { streaks: Streak[] }) {
  const { t } = useTranslation('dashboard')
  const { formatStreak } = useHabitFormatters()
  const openTarget = useOpenTarget()
  const [longestStreak, ...otherStreaks] = streaks
  if (!longestStreak)
    return <CardMessage>{t('empty.streaks')}</CardMessage>
  return (
    <>
      <Touchable onPress={() => openTarget(longestStreak.target)}>
        <Row gap="md">
          <IconBadge name="flame" tone="streak" size={48} />
          <Column isFlexible>
            <Text variant="title">{formatStreak(longestStreak.period, longestStreak.count)}</Text>
            <CardMessage>{longestStreak.name}</CardMessage>
          </Column>
        </Row>
      </Touchable>
      {longestStreak.pills}
      <Column>
        {otherStreaks.map(({ id, name, period, count, target }) => (
          <ListRow key={id} title={name} value={formatStreak(period, count)} onPress={() => openTarget(target)} />
        ))}
      </Column>
    </>
  )
}

/** The longest current streaks of app groups and habits. */
export function StreaksCard() {
  const { t } = useTranslation('dashboard')
  const groupsQuery = useAppGroupsQuery()
  const habitsQuery = useHabitStatusesQuery()
  const groupStreaks = groupsQuery.data?.map(({ id, name, streak, recentDays }): Streak => ({
    id,
    name,
    count: streak,
    period: 'daily',
    target: { name: 'AppGroup', params: { groupId: id } },
    areaTarget: AREA_LINKS.focus.target,
    pills: <ResultPills days={recentDays} />,
  }))
  const habitStreaks = habitsQuery.data?.map((status): Streak => ({
    id: status.id,
    name: status.habit.kind === 'anti' ? t('antiHabitStreak', { name: status.habit.name }) : status.habit.name,
    count: status.streak,
    period: status.habit.period,
    target: { name: 'HabitDetail', params: { habitId: status.id } },
    areaTarget: AREA_LINKS.habits.target,
    pills: <HabitPills habitStatus={status} />,
  }))
  const streaks = groupStreaks && habitStreaks && listLongestStreaks([...groupStreaks, ...habitStreaks])
  return (
    <DashboardCard type="streaks" target={streaks?.[0]?.areaTarget}>
      {streaks ? <StreakList streaks={streaks} /> : <QueryFallback query={groupStreaks ? habitsQuery : groupsQuery} />}
    </DashboardCard>
  )
}
