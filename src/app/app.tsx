import type { PropsWithChildren } from 'react'
import type { Dependencies } from '@/services/dependencies'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { AppProviders } from '@/providers/app-providers'
import { AppNavigation } from './navigation/app-navigation'

void preventAutoHideAsync()

/** The root component. `children` render above the screens, inside the providers. */
export function App({ dependencies, children }: PropsWithChildren<{ dependencies: Dependencies }>) {
  return (
    <AppProviders dependencies={dependencies}>
      <AppNavigation />
      {children}
    </AppProviders>
  )
}
