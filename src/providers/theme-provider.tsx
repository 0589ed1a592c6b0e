import type { PropsWithChildren } from 'react'
import type { Settings } from '@/domain/settings/settings'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect } from 'react'
import { useColorScheme } from 'react-native'
import { DARK_THEME, LIGHT_THEME } from '@/config/tokens'
import { ThemeContext } from '@/context/theme-context'

export function ThemeProvider({ themeMode, children }: PropsWithChildren<Pick<Settings, 'themeMode'>>) {
  const systemScheme = useColorScheme()
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark'
  const theme = isDark ? DARK_THEME : LIGHT_THEME

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background)
  }, [theme])

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  )
}
