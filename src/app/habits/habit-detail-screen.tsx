import type { ScreenProps } from '@/config/routes'
import type { HabitStatus } from '@/domain/habits/habit'
import { useTranslation } from 'react-i18next'
import { ShareButton } from '@/components/feed/share-button'
import { HabitCalendarCard } from '@/components/habits/habit-calendar-card'
import { HabitMenuButton } from '@/components/habits/habit-menu-button'
import { HabitStreakCard } from '@/components/habits/habit-streak-card'
import { Notice } from '@/components/ui/notice'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { useHabitStatusQuery, useSetHabitArchivedMutation } from '@/hooks/queries/habits'

function HabitDetailContent({ status }: { status: HabitStatus }) {
  const { t } = useTranslation('habits')
  const { habit, streak } = status
  const { id, name, kind, period } = habit
  const setHabitArchivedMutation = useSetHabitArchivedMutation()
  const restoreHabit = () => setHabitArchivedMutation.mutate({ habitId: id, isArchived: false })

  return (
    <Screen
      title={habit.name}
      actions={(
        <>
          <ShareButton subject={{ kind: 'streak', id, name, count: streak, period, isAntiHabit: kind === 'anti' }} name={name} />
          <HabitMenuButton habit={habit} />
        </>
      )}
    >
      {habit.isArchived && (
        <Notice
          icon="archive-outline"
          message={t('archive.notice')}
          action={{ label: t('archive.restore'), onPress: restoreHabit }}
        />
      )}
      <HabitStreakCard status={status} />
      <HabitCalendarCard habit={habit} />
    </Screen>
  )
}

export function HabitDetailScreen({ route }: ScreenProps<'HabitDetail'>) {
  const { t } = useTranslation()
  const query = useHabitStatusQuery(route.params.habitId)
  return (
    <QueryScreen title={t('areas.habits')} query={query}>
      {status => <HabitDetailContent key={status.id} status={status} />}
    </QueryScreen>
  )
}
