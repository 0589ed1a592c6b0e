import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { HabitPauseNotice } from '@/components/habits/habit-pause-notice'
import { HabitRow } from '@/components/habits/habit-row'
import { RecentDaysStrip } from '@/components/habits/recent-days-strip'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { TileGrid } from '@/components/ui/tile-grid'
import { AREA_LINKS } from '@/config/area-links'
import { SPACING } from '@/config/tokens'
import { useHabitStatusesQuery } from '@/hooks/queries/habits'
import { useAppNavigation, useOpenTarget } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useDialogs } from '@/hooks/use-dialogs'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting, useUpdateSettings } from '@/hooks/use-settings'

const LINKED_AREAS = ['goals', 'journal'] as const

const styles = StyleSheet.create({
  compactCard: { paddingVertical: 2, paddingHorizontal: SPACING.md },
})

function AreaLinks({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation()
  const openTarget = useOpenTarget()
  const links = LINKED_AREAS.map(area => ({ ...AREA_LINKS[area], label: t(`areas.${area}`) }))

  if (!isCompact)
    return <TileGrid columnCount={2} tiles={links} />
  return (
    <ChipGroup>
      {links.map(({ icon, label, target }) => (
        <Chip key={label} icon={icon} label={label} isCompact onPress={() => openTarget(target)} />
      ))}
    </ChipGroup>
  )
}

export function HabitsScreen() {
  const { t } = useTranslation('habits')
  const navigation = useAppNavigation()
  const { showMenu } = useDialogs()
  const { formatDate } = useFormatters()
  const todayDate = useTodayDate()
  const query = useHabitStatusesQuery()
  const isCompact = useSetting('isHabitListCompact')
  const updateSettings = useUpdateSettings()
  const createHabit = () => navigation.navigate('HabitEditor')

  function showListMenu() {
    const canReorder = (query.data?.length ?? 0) > 1
    showMenu({
      title: t('areas.habits'),
      actions: [
        {
          label: t(isCompact ? 'showCards' : 'showCompactList'),
          icon: isCompact ? 'albums-outline' : 'list-outline',
          onPress: () => updateSettings({ isHabitListCompact: !isCompact }),
        },
        { label: t('pause.action'), icon: 'pause-circle-outline', onPress: () => navigation.navigate('HabitPauses') },
        canReorder && { label: t('reorder'), icon: 'swap-vertical', onPress: () => navigation.navigate('HabitOrder') },
        { label: t('archive.title'), icon: 'archive-outline', onPress: () => navigation.navigate('HabitArchive') },
      ],
    })
  }

  return (
    <Screen
      title={t('areas.habits')}
      subtitle={formatDate(todayDate, 'long')}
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
        gap={isCompact ? SPACING.xs : SPACING.md}
        header={(
          <>
            <AreaLinks isCompact={isCompact} />
            <HabitPauseNotice />
          </>
        )}
        renderItem={status => (
          <Card style={isCompact && styles.compactCard}>
            <HabitRow status={status} isCompact={isCompact} />
            {!isCompact && <RecentDaysStrip status={status} />}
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
