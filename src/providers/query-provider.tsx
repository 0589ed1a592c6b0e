import type { PropsWithChildren } from 'react'
import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useForegroundEffect } from '@/hooks/use-foreground-effect'
import { useServices } from '@/hooks/use-services'
import { createQueryClient, refreshQueries } from '@/lib/query-client'
import { rootKeys } from '@/lib/query-keys'

export function QueryProvider({ children }: PropsWithChildren) {
  const { dataChanges } = useServices()
  const [queryClient] = useState(createQueryClient)

  useEffect(() => dataChanges.subscribe(queryKey => refreshQueries(queryClient, queryKey)), [dataChanges, queryClient])
  // Permissions change in the system settings, while the app is in the background.
  useForegroundEffect(() => dataChanges.emit(rootKeys.permissions))

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}
