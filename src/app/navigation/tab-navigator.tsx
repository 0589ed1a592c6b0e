import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { TabParamList } from '@/config/routes'
import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { DashboardScreen } from '@/app/dashboard/dashboard-screen'
import { FocusScreen } from '@/app/focus/focus-screen'
import { GymScreen } from '@/app/gym/gym-screen'
import { HabitsScreen } from '@/app/habits/habits-screen'
import { ActiveCardioBar } from '@/components/cardio/active-cardio-bar'
import { ActiveWorkoutBar } from '@/components/gym/workout/active-workout-bar'
import { ActiveStudyBar } from '@/components/study/active-study-bar'
import { Icon } from '@/components/ui/icon'
import { useTheme } from '@/hooks/use-theme'
import { MoreScreen } from './more-screen'

const Tab = createBottomTabNavigator<TabParamList>()

const ICON_BY_TAB = { Home: 'home', Gym: 'barbell', Focus: 'hourglass', Habits: 'checkmark-circle', More: 'grid' } as const

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <ActiveWorkoutBar />
      <ActiveCardioBar />
      <ActiveStudyBar />
      <BottomTabBar {...props} />
    </>
  )
}

export function TabNavigator() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarIcon: ({ focused }) => focused
          ? <Icon name={ICON_BY_TAB[route.name]} />
          : <Icon name={`${ICON_BY_TAB[route.name]}-outline`} color="textSecondary" />,
      })}
    >
      <Tab.Screen name="Home" getComponent={() => DashboardScreen} />
      <Tab.Screen name="Gym" getComponent={() => GymScreen} />
      <Tab.Screen name="Focus" getComponent={() => FocusScreen} />
      <Tab.Screen name="Habits" getComponent={() => HabitsScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  )
}
