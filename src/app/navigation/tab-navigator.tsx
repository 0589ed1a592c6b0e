import type { BottomTabBarButtonProps, BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs'
import type { ComponentType } from 'react'
import type { IconName } from '@/config/icon-name'
import type { TabParamList } from '@/config/routes'
import type { TabArea } from '@/domain/dashboard/layout'
import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { NavigationRouteContext } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { AgendaScreen } from '@/app/agenda/agenda-screen'
import { AlbumsScreen } from '@/app/albums/albums-screen'
import { DashboardScreen } from '@/app/dashboard/dashboard-screen'
import { FocusScreen } from '@/app/focus/focus-screen'
import { GoalsScreen } from '@/app/goals/goals-screen'
import { GymScreen } from '@/app/gym/gym-screen'
import { HabitsScreen } from '@/app/habits/habits-screen'
import { JournalScreen } from '@/app/journal/journal-screen'
import { NotesScreen } from '@/app/notes/notes-screen'
import { SchoolScreen } from '@/app/school/school-screen'
import { ShoppingScreen } from '@/app/shopping/shopping-screen'
import { StudyScreen } from '@/app/study/study-screen'
import { TasksScreen } from '@/app/tasks/tasks-screen'
import { TripsScreen } from '@/app/trips/trips-screen'
import { ActiveCardioBar } from '@/components/cardio/active-cardio-bar'
import { ActiveWorkoutBar } from '@/components/gym/workout/active-workout-bar'
import { JournalLockGuard } from '@/components/journal/journal-lock-guard'
import { ActiveStudyBar } from '@/components/study/active-study-bar'
import { Icon } from '@/components/ui/icon'
import { AREA_LINKS } from '@/config/area-links'
import { useTapGuard } from '@/hooks/use-tap-guard'
import { useTheme } from '@/hooks/use-theme'
import { useTabAreas } from '@/hooks/use-visible-items'
import { MoreScreen } from './more-screen'

const Tab = createBottomTabNavigator<TabParamList>()

function JournalTab() {
  return <JournalLockGuard><JournalScreen /></JournalLockGuard>
}

const TAB_BY_AREA: Record<TabArea, { focusedIcon: IconName, getComponent: () => ComponentType }> = {
  gym: { focusedIcon: 'barbell', getComponent: () => GymScreen },
  focus: { focusedIcon: 'hourglass', getComponent: () => FocusScreen },
  habits: { focusedIcon: 'checkmark-circle', getComponent: () => HabitsScreen },
  study: { focusedIcon: 'timer', getComponent: () => StudyScreen },
  school: { focusedIcon: 'school', getComponent: () => SchoolScreen },
  agenda: { focusedIcon: 'calendar', getComponent: () => AgendaScreen },
  tasks: { focusedIcon: 'checkbox', getComponent: () => TasksScreen },
  goals: { focusedIcon: 'flag', getComponent: () => GoalsScreen },
  journal: { focusedIcon: 'happy', getComponent: () => JournalTab },
  shopping: { focusedIcon: 'cart', getComponent: () => ShoppingScreen },
  trips: { focusedIcon: 'airplane', getComponent: () => TripsScreen },
  notes: { focusedIcon: 'document-text', getComponent: () => NotesScreen },
  albums: { focusedIcon: 'images', getComponent: () => AlbumsScreen },
}

function createTabOptions(title: string, icon: IconName, focusedIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => focused ? <Icon name={focusedIcon} /> : <Icon name={icon} color="textSecondary" />,
  }
}

/** The tab bar appears beneath the footer button of a closing screen, so it must ignore that button's second tap. */
function TabButton({ href: _href, ref: _ref, onPress, ...pressableProps }: BottomTabBarButtonProps) {
  const acceptTap = useTapGuard()
  return <Pressable {...pressableProps} onPress={event => acceptTap(event) && onPress?.(event)} />
}

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      {/* The bars belong to no single tab, so every screen reports their failed reads. */}
      <NavigationRouteContext value={undefined}>
        <ActiveWorkoutBar />
        <ActiveCardioBar />
        <ActiveStudyBar />
      </NavigationRouteContext>
      <BottomTabBar {...props} />
    </>
  )
}

export function TabNavigator() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const areas = useTabAreas()
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height. On iOS, a long press shows the label enlarged.
        tabBarAllowFontScaling: false,
        tabBarButton: props => <TabButton {...props} />,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSecondary,
      }}
    >
      <Tab.Screen
        name="Home"
        getComponent={() => DashboardScreen}
        options={createTabOptions(t('tabs.Home'), 'home-outline', 'home')}
      />
      {areas.map(area => (
        <Tab.Screen
          key={area}
          name={AREA_LINKS[area].target.name}
          getComponent={TAB_BY_AREA[area].getComponent}
          options={createTabOptions(t(`areas.${area}`), AREA_LINKS[area].icon, TAB_BY_AREA[area].focusedIcon)}
        />
      ))}
      <Tab.Screen
        name="More"
        getComponent={() => MoreScreen}
        options={createTabOptions(t('tabs.More'), 'grid-outline', 'grid')}
      />
    </Tab.Navigator>
  )
}
