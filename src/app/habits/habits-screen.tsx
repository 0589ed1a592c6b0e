import { useTranslation } from 'react-i18next'
import { HabitRow } from '@/components/habits/habit-row'
import { RecentDaysStrip } from '@/components/habits/recent-days-strip'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { TileGrid } from '@/components/ui/tile-grid'
import { AREA_LINKS } from '@/config/area-links'
import { useHabitStatusesQuery } from '@/hooks/queries/habits'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useDialogs } from '@/hooks/use-dialogs'
import { useFormatters } from '@/hooks/use-formatters'

const LINKED_AREAS = ['goals', 'journal'] as const

export function HabitsScreen() {
  const { t } = useTranslation('habits')
  const navigation = useAppNavigation()
  const { showMenu } = useDialogs()
  const { formatDate } = useFormatters()
  const todayDate = useTodayDate()
  const query = useHabitStatusesQuery()
  const createHabit = () => navigation.navigate('HabitEditor')

  function showListMenu() {
    const canReorder = (query.data?.length ?? 0) > 1
    showMenu({
      title: t('tabs.Habits'),
      actions: [
        canReorder && { label: t('reorder'), icon: 'swap-vertical', onPress: () => navigation.navigate('HabitOrder') },
        { label: t('archive.title'), icon: 'archive-outline', onPress: () => navigation.navigate('HabitArchive') },
      ],
    })
  }

  return (
    <Screen
      title={t('tabs.Habits')}
      subtitle={formatDate(todayDate, 'long')}
      isTab
      isScrollable={false}
      actions={(
        <>
          <IconButton icon="ellipsis-horizontal" label={t('actions.moreOptions')} onPress={showListMenu} />
          <IconButton icon="add" label={t('new')} isFilled onPress={createHabit} />
        </>
      )}
    >
      <List
        query={query}
        header={(
          <TileGrid columnCount={2} tiles={LINKED_AREAS.map(area => ({ ...AREA_LINKS[area], label: t(`areas.${area}`) }))} />
        )}
        renderItem={status => (
          <Card>
            <HabitRow status={status} />
            <RecentDaysStrip status={status} />
          </Card>
        )}
        emptyState={(
          <EmptyState
            icon="checkmark-circle-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('create'), onPress: createHabit }}
          />
        )}
      />
    </Screen>
  )
}
