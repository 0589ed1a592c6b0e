import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useState } from 'react'
import { useActiveWorkoutQuery } from '@/hooks/queries/workouts'
import { useSetting } from '@/hooks/use-settings'
import { useTheme } from '@/hooks/use-theme'
import { AppEffects } from '@/providers/app-effects'
import { DialogProvider } from '@/providers/dialog-provider'
import { RootNavigator } from './root-navigator'

const RESUMED_WORKOUT_STATE = { routes: [{ name: 'Tabs' }, { name: 'ActiveWorkout' }] }

function useNavigationTheme() {
  const { isDark, colors } = useTheme()
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.fill,
      notification: colors.danger,
    },
  }
}

/** Mounts the navigator once it is known whether a workout is active, so that a relaunch opens directly on it. */
export function AppNavigation() {
  const theme = useNavigationTheme()
  const isOnboardingComplete = useSetting('isOnboardingComplete')
  const { data: activeWorkout, isPending } = useActiveWorkoutQuery()
  const [isReady, setIsReady] = useState(false)

  function handleReady() {
    setIsReady(true)
    hideSplashScreen()
  }

  if (isPending && !isReady)
    return null
  return (
    <NavigationContainer
      theme={theme}
      initialState={activeWorkout ? RESUMED_WORKOUT_STATE : undefined}
      onReady={handleReady}
    >
      <DialogProvider>
        <RootNavigator />
        {isReady && isOnboardingComplete && <AppEffects />}
      </DialogProvider>
    </NavigationContainer>
  )
}
