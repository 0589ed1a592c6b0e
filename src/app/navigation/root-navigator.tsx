import { agendaRoutes } from '@/app/agenda/routes'
import { albumsRoutes } from '@/app/albums/routes'
import { authRoutes } from '@/app/auth/routes'
import { cardioRoutes } from '@/app/cardio/routes'
import { chatRoutes } from '@/app/chat/routes'
import { DashboardEditorScreen } from '@/app/dashboard/dashboard-editor-screen'
import { feedRoutes } from '@/app/feed/routes'
import { focusRoutes } from '@/app/focus/routes'
import { friendsRoutes } from '@/app/friends/routes'
import { goalsRoutes } from '@/app/goals/routes'
import { gymRoutes } from '@/app/gym/routes'
import { habitsRoutes } from '@/app/habits/routes'
import { journalRoutes } from '@/app/journal/routes'
import { notesRoutes } from '@/app/notes/routes'
import { OnboardingScreen } from '@/app/onboarding/onboarding-screen'
import { ReviewScreen } from '@/app/review/review-screen'
import { schoolRoutes } from '@/app/school/routes'
import { SearchResultsScreen } from '@/app/search/search-results-screen'
import { SearchScreen } from '@/app/search/search-screen'
import { settingsRoutes } from '@/app/settings/routes'
import { shoppingRoutes } from '@/app/shopping/routes'
import { studyRoutes } from '@/app/study/routes'
import { tasksRoutes } from '@/app/tasks/routes'
import { tripsRoutes } from '@/app/trips/routes'
import { useSetting } from '@/hooks/use-settings'
import { RootStack } from './root-stack'
import { TabNavigator } from './tab-navigator'

export function RootNavigator() {
  const isOnboardingComplete = useSetting('isOnboardingComplete')
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboardingComplete
        ? (
            <>
              <RootStack.Screen name="Tabs" getComponent={() => TabNavigator} />
              <RootStack.Screen name="DashboardEditor" getComponent={() => DashboardEditorScreen} />
              <RootStack.Screen name="Review" getComponent={() => ReviewScreen} />
              <RootStack.Screen name="Search" getComponent={() => SearchScreen} />
              <RootStack.Screen name="SearchResults" getComponent={() => SearchResultsScreen} />
              {gymRoutes}
              {cardioRoutes}
              {focusRoutes}
              {habitsRoutes}
              {goalsRoutes}
              {journalRoutes}
              {studyRoutes}
              {schoolRoutes}
              {agendaRoutes}
              {tasksRoutes}
              {shoppingRoutes}
              {tripsRoutes}
              {notesRoutes}
              {albumsRoutes}
              {authRoutes}
              {friendsRoutes}
              {chatRoutes}
              {feedRoutes}
              {settingsRoutes}
            </>
          )
        : <RootStack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />}
    </RootStack.Navigator>
  )
}
