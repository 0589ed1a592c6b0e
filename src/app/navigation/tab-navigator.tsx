import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { TabParamList } from '@/config/routes'
import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { DashboardScreen } from '@/app/dashboard/dashboard-screen'
import { GymScreen } from '@/app/gym/gym-screen'
import { ActiveWorkoutBar } from '@/components/gym/workout/active-workout-bar'
import { Icon } from '@/components/ui/icon'
import { useTheme } from '@/hooks/use-theme'
import { MoreScreen } from './more-screen'

const Tab = createBottomTabNavigator<TabParamList>()

const ICON_BY_TAB = { Home: 'home', Gym: 'barbell', More: 'grid' } as const

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <ActiveWorkoutBar />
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
      <Tab.Screen name="Home" component={DashboardScreen} />
      <Tab.Screen name="Gym" component={GymScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  )
}
