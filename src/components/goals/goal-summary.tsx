import type { Goal } from '@/domain/goals/goal'
import { useTranslation } from 'react-i18next'
import { Column, Row } from '@/components/ui/layout'
import { ProgressBar } from '@/components/ui/progress-bar'
import { StackingRow } from '@/components/ui/stacking-row'
import { Text } from '@/components/ui/text'
import { countDaysBetween } from '@/domain/date'
import { computeGoalFraction, formatGoalProgress, isGoalComplete } from '@/domain/goals/goal'
import { useTodayDate } from '@/hooks/use-clock'
import { useTheme } from '@/hooks/use-theme'
import { i18n } from '@/lib/i18n'

function GoalStatus({ goal }: { goal: Goal }) {
  const { t } = useTranslation('goals')
  const todayDate = useTodayDate()

  if (isGoalComplete(goal))
    return <Text variant="smallBold" color="success">{t('complete')}</Text>
  if (goal.dueDate === null)
    return null
  const dayCount = countDaysBetween(todayDate, goal.dueDate)
  if (dayCount < 0)
    return <Text variant="smallBold" color="danger">{t('overdue', { count: -dayCount })}</Text>
  return <Text variant="small" color="textSecondary">{dayCount === 0 ? t('dueToday') : t('daysLeft', { count: dayCount })}</Text>
}

/** A goal's title, progress bar and due state. */
export function GoalSummary({ goal }: { goal: Goal }) {
  const { title } = goal
  const { t } = useTranslation('goals')
  const { colors } = useTheme()
  const colorName = isGoalComplete(goal) ? 'success' : 'accent'
  const percent = isGoalComplete(goal) ? 100 : Math.min(99, Math.round(computeGoalFraction(goal) * 100))

  return (
    <Column gap="sm">
      <StackingRow trailing={<Text variant="bodyBold" color={colorName} isTabular>{t('percent', { percent })}</Text>}>
        <Text variant="bodyBold" numberOfLines={2}>{title}</Text>
      </StackingRow>
      <ProgressBar label={title} fraction={percent / 100} color={colors[colorName]} />
      <Row justify="space-between" isWrapping>
        <Text variant="small" color="textSecondary">{formatGoalProgress(goal, i18n.t)}</Text>
        <GoalStatus goal={goal} />
      </Row>
    </Column>
  )
}
