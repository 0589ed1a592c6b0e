import type { ReviewSectionProps } from './review-card'
import { useTranslation } from 'react-i18next'
import { AREA_LINKS } from '@/config/area-links'
import { computeGoalFraction, formatGoalProgress } from '@/domain/goals/goal'
import { formatChange } from '@/domain/review/review-period'
import { useFormatters } from '@/hooks/use-formatters'
import { ComparedBar } from './compared-bar'
import { ReviewCard } from './review-card'

export function GoalsSection({ review: { period, goals } }: ReviewSectionProps) {
  const { t, i18n } = useTranslation('review')
  const { formatAmount } = useFormatters()
  const formatGoalChange = (change: number, unit: string) =>
    formatChange(change, amount => formatAmount(amount, unit)) ?? t('goals.unchanged')
  return (
    <ReviewCard icon={AREA_LINKS.goals.icon} title={t('areas.goals')} emptyMessage={goals.length === 0 && t('goals.empty')}>
      {goals.map(goal => (
        <ComparedBar
          key={goal.id}
          label={goal.title}
          value={formatGoalChange(goal.change.current, goal.unit)}
          fraction={computeGoalFraction(goal)}
          detail={[
            formatGoalProgress(goal, i18n.t),
            t(`before.${period.unit}`, { value: formatGoalChange(goal.change.previous, goal.unit) }),
          ].join(' · ')}
        />
      ))}
    </ReviewCard>
  )
}
