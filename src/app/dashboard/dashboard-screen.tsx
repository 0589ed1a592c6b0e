import { useTranslation } from 'react-i18next'
import { ChatHeaderButton } from '@/components/chat/chat-header-button'
import { WorkoutCard } from '@/components/gym/history/workout-card'
import { EmptyState } from '@/components/ui/empty-state'
import { QueryState } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { getDayPeriod } from '@/domain/dashboard/greeting'
import { useLastWorkoutQuery } from '@/hooks/queries/workouts'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useClockValue, useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'

export function DashboardScreen() {
  const { t } = useTranslation('dashboard')
  const navigation = useAppNavigation()
  const { formatDate } = useFormatters()
  const dayPeriod = useClockValue(getDayPeriod)
  const todayDate = useTodayDate()
  const query = useLastWorkoutQuery()
  return (
    <Screen title={t(`greetings.${dayPeriod}`)} subtitle={formatDate(todayDate, 'long')} isTab actions={<ChatHeaderButton />}>
      <SectionHeader title={t('cards.lastWorkout')} />
      {query.data === null
        ? (
            <EmptyState
              icon="barbell-outline"
              title={t('lastWorkout.emptyTitle')}
              message={t('lastWorkout.empty')}
              action={{ label: t('lastWorkout.open'), onPress: () => navigation.navigate('Tabs', { screen: 'Gym' }) }}
            />
          )
        : <QueryState query={query}>{overview => <WorkoutCard overview={overview} />}</QueryState>}
    </Screen>
  )
}
