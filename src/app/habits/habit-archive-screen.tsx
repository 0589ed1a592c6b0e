import type { ScreenProps } from '@/config/routes'
import { useTranslation } from 'react-i18next'
import { HabitMenuButton } from '@/components/habits/habit-menu-button'
import { Card } from '@/components/ui/card'
import { ColorDot } from '@/components/ui/color-dot'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { useHabitsQuery } from '@/hooks/queries/habits'

export function HabitArchiveScreen({ navigation }: ScreenProps<'HabitArchive'>) {
  const { t } = useTranslation('habits')
  const query = useHabitsQuery({ isArchived: true })

  return (
    <Screen title={t('archive.title')} isScrollable={false}>
      <List
        query={query}
        renderItem={habit => (
          <Card isList>
            <ListRow
              title={habit.name}
              leading={<ColorDot color={habit.color} />}
              trailing={<HabitMenuButton habit={habit} />}
              onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
            />
          </Card>
        )}
        emptyState={<EmptyState icon="archive-outline" title={t('archive.emptyTitle')} message={t('archive.emptyMessage')} />}
      />
    </Screen>
  )
}
