import type { ScreenProps } from '@/config/routes'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ColorDot } from '@/components/ui/color-dot'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { useHabitListQuery, useSetHabitArchivedMutation } from '@/hooks/queries/habits'
import { useFormatters } from '@/hooks/use-formatters'

export function HabitArchiveScreen({ navigation }: ScreenProps<'HabitArchive'>) {
  const { t } = useTranslation('habits')
  const { formatDate } = useFormatters()
  const query = useHabitListQuery({ isArchived: true })
  const setHabitArchivedMutation = useSetHabitArchivedMutation()

  return (
    <Screen title={t('archive.title')} isScrollable={false}>
      <List
        query={query}
        renderItem={habit => (
          <Card isList>
            <ListRow
              title={habit.name}
              subtitle={t('archive.started', { date: formatDate(habit.startDate) })}
              leading={<ColorDot color={habit.color} />}
              trailing={(
                <Button
                  label={t('archive.restore')}
                  accessibilityLabel={t('archive.restoreNamed', { name: habit.name })}
                  variant="secondary"
                  isCompact
                  onPress={() => setHabitArchivedMutation.mutate({ habitId: habit.id, isArchived: false })}
                />
              )}
              onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
            />
          </Card>
        )}
        emptyState={<EmptyState icon="archive-outline" title={t('archive.emptyTitle')} message={t('archive.emptyMessage')} />}
      />
    </Screen>
  )
}
