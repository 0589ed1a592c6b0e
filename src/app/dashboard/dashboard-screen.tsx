import type { ComponentType } from 'react'
import type { CardType } from '@/domain/dashboard/layout'
import { createElement } from 'react'
import { useTranslation } from 'react-i18next'
import { UndeletedAccountSheet } from '@/components/auth/undeleted-account-sheet'
import { ChatHeaderButton } from '@/components/chat/chat-header-button'
import { ExportSuggestion } from '@/components/dashboard/export-suggestion'
import { FirstStepsCard } from '@/components/dashboard/first-steps-card'
import { BodyMapCard, LastWorkoutCard } from '@/components/dashboard/gym-cards'
import { HomeToolbar } from '@/components/dashboard/home-toolbar'
import { AgendaCard, ExamCard, GoalsCard, HabitsCard, ShoppingCard, TodayCard } from '@/components/dashboard/list-cards'
import { MetricsCard } from '@/components/dashboard/metrics-card'
import { MoodCard } from '@/components/dashboard/mood-card'
import { ScreenTimeCard } from '@/components/dashboard/screen-time-card'
import { ShortcutRow } from '@/components/dashboard/shortcut-row'
import { StreaksCard } from '@/components/dashboard/streaks-card'
import { ChallengeCard } from '@/components/focus/challenge-card'
import { IconButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { getDayPeriod } from '@/domain/dashboard/greeting'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useClockValue, useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting } from '@/hooks/use-settings'
import { useVisibleItems } from '@/hooks/use-visible-items'

const COMPONENT_BY_CARD: Record<CardType, ComponentType> = {
  today: TodayCard,
  streaks: StreaksCard,
  habits: HabitsCard,
  exam: ExamCard,
  lastWorkout: LastWorkoutCard,
  screenTime: ScreenTimeCard,
  metrics: MetricsCard,
  challenge: ChallengeCard,
  agenda: AgendaCard,
  goals: GoalsCard,
  bodyMap: BodyMapCard,
  mood: MoodCard,
  shopping: ShoppingCard,
}

export function DashboardScreen() {
  const { t } = useTranslation('dashboard')
  const navigation = useAppNavigation()
  const { formatDate } = useFormatters()
  const dayPeriod = useClockValue(getDayPeriod)
  const todayDate = useTodayDate()
  const greeting = useSetting('greeting')
  const cardTypes = useVisibleItems(useSetting('dashboardCards'))
  const firstSteps = useSetting('firstSteps')
  const [firstCard, ...otherCards] = cardTypes.map(type => createElement(COMPONENT_BY_CARD[type], { key: type }))
  const editAction = { label: t('editor.title'), onPress: () => navigation.navigate('DashboardEditor') }

  return (
    <Screen
      title={greeting.trim() || t(`greetings.${dayPeriod}`)}
      subtitle={formatDate(todayDate, 'long')}
      actions={(
        <>
          <ChatHeaderButton />
          <IconButton icon="options-outline" isFilled {...editAction} />
        </>
      )}
    >
      <HomeToolbar />
      <ShortcutRow />
      <ExportSuggestion />
      {firstCard}
      {firstSteps.length > 0 && <FirstStepsCard steps={firstSteps} />}
      {otherCards}
      {cardTypes.length === 0 && (
        <EmptyState icon="grid-outline" title={t('empty.cardsTitle')} message={t('empty.cards')} action={editAction} />
      )}
      <UndeletedAccountSheet />
    </Screen>
  )
}
