import { useTranslation } from 'react-i18next'
import { ColorDot } from '@/components/ui/color-dot'
import { ListRow } from '@/components/ui/list-row'
import { QueryState } from '@/components/ui/query-state'
import { ReorderList } from '@/components/ui/reorder-list'
import { Screen } from '@/components/ui/screen'
import { useHabitListQuery, useReorderHabitsMutation } from '@/hooks/queries/habits'

export function HabitOrderScreen() {
  const { t } = useTranslation('habits')
  const query = useHabitListQuery({ isArchived: false })
  const reorderHabitsMutation = useReorderHabitsMutation()

  return (
    <Screen title={t('reorder')} isScrollable={false}>
      <QueryState query={query} isFullScreen>
        {habits => (
          <ReorderList
            items={habits}
            getItemName={habit => habit.name}
            renderItem={habit => <ListRow title={habit.name} leading={<ColorDot color={habit.color} />} />}
            onReorder={orderedHabits => reorderHabitsMutation.mutate(orderedHabits.map(habit => habit.id))}
          />
        )}
      </QueryState>
    </Screen>
  )
}
