import type { ScreenProps } from '@/config/routes'
import type { Goal } from '@/domain/goals/goal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ShareButton } from '@/components/feed/share-button'
import { GoalHistoryCard } from '@/components/goals/goal-history-card'
import { GoalPlanCard } from '@/components/goals/goal-plan-card'
import { GoalProgressButtons } from '@/components/goals/goal-progress-buttons'
import { GoalProgressSheet } from '@/components/goals/goal-progress-sheet'
import { GoalSummary } from '@/components/goals/goal-summary'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { isGoalComplete } from '@/domain/goals/goal'
import { useGoalQuery } from '@/hooks/queries/goals'
import { useAppNavigation } from '@/hooks/use-app-navigation'

function GoalDetailContent({ goal }: { goal: Goal }) {
  const { id: goalId, title, startValue, progress, target, unit } = goal
  const { t } = useTranslation('goals')
  const navigation = useAppNavigation()
  const [isUpdating, setIsUpdating] = useState(false)

  return (
    <Screen
      title={t('goal')}
      actions={(
        <>
          <ShareButton subject={{ kind: 'goal', id: goalId, name: title, startValue, progress, target, unit }} name={title} />
          <IconButton icon="create-outline" label={t('edit')} onPress={() => navigation.navigate('GoalEditor', { goalId })} />
        </>
      )}
    >
      {isGoalComplete(goal) && <Notice icon="trophy-outline" tone="success" message={t('completeNotice')} />}
      <Card>
        <GoalSummary goal={goal} />
        <GoalProgressButtons goal={goal} onUpdate={() => setIsUpdating(true)} />
      </Card>
      {!isGoalComplete(goal) && <GoalPlanCard goal={goal} />}
      <GoalHistoryCard goal={goal} />
      {isUpdating && <GoalProgressSheet goal={goal} onClose={() => setIsUpdating(false)} />}
    </Screen>
  )
}

export function GoalDetailScreen({ route }: ScreenProps<'GoalDetail'>) {
  const { t } = useTranslation('goals')
  const query = useGoalQuery(route.params.goalId)
  return <QueryScreen title={t('goal')} query={query}>{goal => <GoalDetailContent goal={goal} />}</QueryScreen>
}
