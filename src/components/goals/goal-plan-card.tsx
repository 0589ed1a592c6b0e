import type { Goal } from '@/domain/goals/goal'
import { useTranslation } from 'react-i18next'
import { NotificationNotice } from '@/components/permissions/notification-notice'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { toLocalDate } from '@/domain/date'
import { computeGoalPace, listGoalFireTimes } from '@/domain/goals/goal'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useServices } from '@/hooks/use-services'

/** The required pace of an open goal, and its next reminder. */
export function GoalPlanCard({ goal }: { goal: Goal }) {
  const { startValue, progress, target, unit, dueDate, reminderFrequency } = goal
  const { t } = useTranslation(['goals', 'agenda'])
  const { formatAmount, formatDate, formatRelativeDate, formatTime } = useFormatters()
  const { clock } = useServices()
  const todayDate = useTodayDate()
  const pace = computeGoalPace(goal, todayDate)
  const [nextFireAt] = listGoalFireTimes(goal, clock.getNow())

  return (
    <>
      <Card isList>
        {startValue !== 0 && <ListRow title={t('form.startValue')} value={formatAmount(startValue, unit)} />}
        <ListRow title={t('remaining')} value={formatAmount(Math.abs(target - progress), unit)} />
        {dueDate !== null && <ListRow title={t('form.dueDate')} value={formatDate(dueDate)} />}
        {pace && <ListRow title={t(`paces.${pace.interval}`)} value={formatAmount(pace.amount, unit)} />}
        {nextFireAt !== undefined && (
          <ListRow
            title={t('form.reminder')}
            subtitle={reminderFrequency === null ? undefined : t(`agenda:frequencies.${reminderFrequency}`)}
            value={`${formatRelativeDate(toLocalDate(nextFireAt), todayDate)}, ${formatTime(nextFireAt)}`}
          />
        )}
      </Card>
      {nextFireAt !== undefined && <NotificationNotice />}
    </>
  )
}
