import type { Goal } from '@/domain/goals/goal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { GoalProgressButtons } from '@/components/goals/goal-progress-buttons'
import { GoalProgressSheet } from '@/components/goals/goal-progress-sheet'
import { GoalSummary } from '@/components/goals/goal-summary'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Touchable } from '@/components/ui/touchable'
import { isGoalComplete } from '@/domain/goals/goal'
import { useCompletedGoalsQuery, useOpenGoalsQuery } from '@/hooks/queries/goals'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useRetainedItems } from '@/hooks/use-retained-items'

const FILTERS = ['open', 'completed'] as const

export function GoalsScreen() {
  const { t } = useTranslation('goals')
  const navigation = useAppNavigation()
  const [filter, setFilter] = useState<typeof FILTERS[number]>('open')
  const [updatedGoal, setUpdatedGoal] = useState<Goal | null>(null)
  const openGoalsQuery = useOpenGoalsQuery()
  const { items: openGoals, retainItem: retainGoal } = useRetainedItems(openGoalsQuery.data)
  const queryByFilter = { open: { ...openGoalsQuery, data: openGoals }, completed: useCompletedGoalsQuery() }
  const createGoal = () => navigation.navigate('GoalEditor')

  return (
    <Screen
      title={t('areas.goals')}
      isScrollable={false}
      actions={<IconButton icon="add" label={t('new')} isFilled onPress={createGoal} />}
    >
      <List
        query={queryByFilter[filter]}
        header={(
          <SegmentedControl
            label={t('areas.goals')}
            options={FILTERS.map(value => ({ value, label: t(`filters.${value}.label`) }))}
            value={filter}
            onChange={setFilter}
          />
        )}
        renderItem={goal => (
          <Card>
            <Touchable onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}>
              <GoalSummary goal={goal} />
            </Touchable>
            {filter === 'open' && (
              <GoalProgressButtons
                goal={goal}
                isQuickAddDisabled={isGoalComplete(goal)}
                onUpdate={() => setUpdatedGoal(goal)}
                onComplete={retainGoal}
              />
            )}
          </Card>
        )}
        emptyState={(
          <EmptyState
            icon="flag-outline"
            title={t(`filters.${filter}.emptyTitle`)}
            message={t(`filters.${filter}.emptyMessage`)}
            action={filter === 'open' ? { label: t('create'), onPress: createGoal } : undefined}
          />
        )}
      />
      {updatedGoal && <GoalProgressSheet goal={updatedGoal} onClose={() => setUpdatedGoal(null)} />}
    </Screen>
  )
}
