import { gymRoutes } from '@/app/gym/routes'
import { OnboardingScreen } from '@/app/onboarding/onboarding-screen'
import { settingsRoutes } from '@/app/settings/routes'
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
              <RootStack.Screen name="Tabs" component={TabNavigator} />
              {gymRoutes}
              {settingsRoutes}
            </>
          )
        : <RootStack.Screen name="Onboarding" component={OnboardingScreen} />}
    </RootStack.Navigator>
  )
}
