import type { ScreenProps } from '@/config/routes'
import { useTranslation } from 'react-i18next'
import { GoalForm } from '@/components/goals/goal-form'
import { QueryScreen } from '@/components/ui/query-state'
import { useGoalQuery } from '@/hooks/queries/goals'

function ExistingGoalForm({ goalId }: { goalId: string }) {
  const { t } = useTranslation('goals')
  const query = useGoalQuery(goalId)
  return <QueryScreen title={t('edit')} query={query}>{goal => <GoalForm goal={goal} />}</QueryScreen>
}

export function GoalEditorScreen({ route }: ScreenProps<'GoalEditor'>) {
  return route.params ? <ExistingGoalForm goalId={route.params.goalId} /> : <GoalForm />
}
