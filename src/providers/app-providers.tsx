import type { PropsWithChildren } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import type { Dependencies } from '@/services/dependencies'
import { useEffect } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider, useTranslation } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ErrorScreen } from '@/components/ui/error-screen'
import { ToastHost } from '@/components/ui/toast-host'
import { useServices } from '@/hooks/use-services'
import { useSetting } from '@/hooks/use-settings'
import { i18n } from '@/lib/i18n'
import { QueryProvider } from './query-provider'
import { ServicesProvider } from './services-provider'
import { ThemeProvider } from './theme-provider'

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation()
  return <ErrorScreen title={t('errors.crashTitle')} message={t('errors.crashMessage')} onRetry={resetErrorBoundary} />
}

/** The providers that need the service context. */
function ContentProviders({ children }: PropsWithChildren) {
  const { reportCrash, setNativeThemeMode } = useServices()
  const themeMode = useSetting('themeMode')

  useEffect(() => setNativeThemeMode(themeMode), [setNativeThemeMode, themeMode])

  return (
    <ThemeProvider themeMode={themeMode}>
      <ErrorBoundary FallbackComponent={CrashScreen} onError={error => reportCrash(error)}>
        <QueryProvider>{children}</QueryProvider>
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  )
}

export function AppProviders({ dependencies, children }: PropsWithChildren<{ dependencies: Dependencies }>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesProvider dependencies={dependencies}>
              <ContentProviders>{children}</ContentProviders>
            </ServicesProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
