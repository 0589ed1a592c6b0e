import type { ShoppingItem } from '@/domain/shopping/shopping-list'
import { useTranslation } from 'react-i18next'
import { GoalSummary } from '@/components/goals/goal-summary'
import { HabitRow } from '@/components/habits/habit-row'
import { ExamSummary } from '@/components/school/exam-card'
import { ShoppingItemRow } from '@/components/shopping/shopping-item-row'
import { QueryState } from '@/components/ui/query-state'
import { Touchable } from '@/components/ui/touchable'
import { MIN_TOUCH_SIZE } from '@/config/tokens'
import { EVENING_START_MINUTE } from '@/domain/dashboard/day-schedule'
import { getMinuteOfDay } from '@/domain/date'
import { useHomeAgendaQuery } from '@/hooks/queries/dashboard'
import { useOpenGoalsQuery } from '@/hooks/queries/goals'
import { useHabitStatusesQuery } from '@/hooks/queries/habits'
import { useNextExamQuery } from '@/hooks/queries/school'
import { useUncheckedShoppingItemsQuery, useUpdateShoppingItemStatesMutation } from '@/hooks/queries/shopping'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useClockValue } from '@/hooks/use-clock'
import { useRetainedItems } from '@/hooks/use-retained-items'
import { useSetting } from '@/hooks/use-settings'
import { showUndoToast } from '@/lib/toast'
import { CardMessage, CardRows, DashboardCard } from './dashboard-card'
import { DaySchedule } from './day-schedule'
import { EveningSummary } from './evening-summary'

export function HabitsCard() {
  const { t } = useTranslation('dashboard')
  const { data: statuses, error } = useHabitStatusesQuery()
  const data = statuses?.filter(status => status.habit.kind === 'habit' && status.isScheduledToday)
  return (
    <DashboardCard type="habits">
      <CardRows
        query={{ data, error }}
        maxCount={10}
        emptyMessage={t(statuses?.length ? 'empty.habitsToday' : 'empty.habits')}
        renderItem={status => <HabitRow status={status} />}
      />
    </DashboardCard>
  )
}

export function ExamCard() {
  const { t } = useTranslation('dashboard')
  const navigation = useAppNavigation()
  const query = useNextExamQuery()
  return (
    <DashboardCard type="exam">
      <QueryState query={query} emptyState={<CardMessage>{t('empty.exam')}</CardMessage>}>
        {exam => (
          <Touchable style={{ minHeight: MIN_TOUCH_SIZE }} onPress={() => navigation.navigate('ExamDetail', { examId: exam.id })}>
            <ExamSummary exam={exam} />
          </Touchable>
        )}
      </QueryState>
    </DashboardCard>
  )
}

export function TodayCard() {
  const query = useHomeAgendaQuery()
  const isEvening = useClockValue(now => getMinuteOfDay(now) >= EVENING_START_MINUTE)
  return (
    <DashboardCard type="today">
      <QueryState query={query}>{({ todayItems }) => <DaySchedule items={todayItems} />}</QueryState>
      {isEvening && query.data && <EveningSummary tomorrowItems={query.data.tomorrowItems} />}
    </DashboardCard>
  )
}

export function AgendaCard() {
  const query = useHomeAgendaQuery()
  return (
    <DashboardCard type="agenda">
      <QueryState query={query}>{({ todayItems }) => <DaySchedule items={todayItems} />}</QueryState>
    </DashboardCard>
  )
}

export function GoalsCard() {
  const { t } = useTranslation('dashboard')
  const navigation = useAppNavigation()
  const query = useOpenGoalsQuery()
  return (
    <DashboardCard type="goals">
      <CardRows
        query={query}
        maxCount={3}
        emptyMessage={t('empty.goals')}
        renderItem={goal => (
          <Touchable onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}>
            <GoalSummary goal={goal} />
          </Touchable>
        )}
      />
    </DashboardCard>
  )
}

export function ShoppingCard() {
  const { t } = useTranslation('dashboard')
  const query = useUncheckedShoppingItemsQuery(useSetting('shoppingListId'))
  const { items, retainItem, releaseItems } = useRetainedItems(query.data)
  const updateShoppingItemStatesMutation = useUpdateShoppingItemStatesMutation()

  function uncheckItem(itemId: string) {
    releaseItems()
    updateShoppingItemStatesMutation.mutate({ itemIds: [itemId], state: 'unchecked' })
  }

  function toggleItem(toggledItem: ShoppingItem) {
    const { id, name, state } = toggledItem
    retainItem(toggledItem)
    updateShoppingItemStatesMutation.mutate({ itemIds: [id], state }, {
      onSuccess: () => state === 'checked' && showUndoToast(t('shoppingItemChecked', { name }), () => uncheckItem(id)),
    })
  }

  return (
    <DashboardCard type="shopping">
      <CardRows
        query={{ ...query, data: items }}
        maxCount={5}
        emptyMessage={t('empty.shopping')}
        renderItem={item => <ShoppingItemRow item={item} onToggle={toggleItem} />}
      />
    </DashboardCard>
  )
}
