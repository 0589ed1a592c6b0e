import type { BottomTabBarButtonProps, BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { TabParamList } from '@/config/routes'
import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { DashboardScreen } from '@/app/dashboard/dashboard-screen'
import { FocusScreen } from '@/app/focus/focus-screen'
import { GymScreen } from '@/app/gym/gym-screen'
import { HabitsScreen } from '@/app/habits/habits-screen'
import { ActiveCardioBar } from '@/components/cardio/active-cardio-bar'
import { ActiveWorkoutBar } from '@/components/gym/workout/active-workout-bar'
import { ActiveStudyBar } from '@/components/study/active-study-bar'
import { Icon } from '@/components/ui/icon'
import { useTapGuard } from '@/hooks/use-tap-guard'
import { useTheme } from '@/hooks/use-theme'
import { MoreScreen } from './more-screen'

const Tab = createBottomTabNavigator<TabParamList>()

const ICON_BY_TAB = { Home: 'home', Gym: 'barbell', Focus: 'hourglass', Habits: 'checkmark-circle', More: 'grid' } as const

/** The tab bar appears beneath the footer button of a closing screen, so it must ignore that button's second tap. */
function TabButton({ href: _href, ref: _ref, onPress, ...pressableProps }: BottomTabBarButtonProps) {
  const acceptTap = useTapGuard()
  return <Pressable {...pressableProps} onPress={event => acceptTap(event) && onPress?.(event)} />
}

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
        // The bar has a fixed height. On iOS, a long press shows the label enlarged.
        tabBarAllowFontScaling: false,
        tabBarButton: props => <TabButton {...props} />,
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
