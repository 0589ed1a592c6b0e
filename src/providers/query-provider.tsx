import type { PropsWithChildren } from 'react'
import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useForegroundEffect } from '@/hooks/use-foreground-effect'
import { useServices } from '@/hooks/use-services'
import { createQueryClient, refetchFailedQueries } from '@/lib/query-client'

export function QueryProvider({ children }: PropsWithChildren) {
  const { dataChanges } = useServices()
  const [{ queryClient, handleDataChange }] = useState(createQueryClient)

  useEffect(() => dataChanges.subscribe(handleDataChange), [dataChanges, handleDataChange])
  useForegroundEffect(() => dataChanges.emit('foreground'))
  useForegroundEffect(() => refetchFailedQueries(queryClient))

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}
