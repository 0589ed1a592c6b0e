import type { PropsWithChildren } from 'react'
import type { Dependencies, ServiceContext } from '@/services/dependencies'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ErrorScreen } from '@/components/ui/error-screen'
import { ServicesContext } from '@/context/services-context'
import { getErrorMessage } from '@/lib/toast'
import { getServiceContext } from '@/services/start-up'
import { ThemeProvider } from './theme-provider'

/** Opens and migrates the database, then renders `children`. The splash screen covers the wait. */
export function ServicesProvider({ dependencies, children }: PropsWithChildren<{ dependencies: Dependencies }>) {
  const { t } = useTranslation()
  const [context, setContext] = useState<ServiceContext | null>(null)
  const [error, setError] = useState<unknown>(null)

  useEffect(() => {
    if (error === null)
      getServiceContext(dependencies).then(setContext, setError)
    else
      hideSplashScreen()
  }, [dependencies, error])

  if (error !== null) {
    return (
      <ThemeProvider themeMode="system">
        <ErrorScreen title={t('errors.startUpTitle')} message={getErrorMessage(error)} onRetry={() => setError(null)} />
      </ThemeProvider>
    )
  }
  return context && <ServicesContext value={context}>{children}</ServicesContext>
}
