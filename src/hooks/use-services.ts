import type { ServiceContext } from '@/services/dependencies'
import { use } from 'react'
import { ServicesContext } from '@/context/services-context'

export function useServices(): ServiceContext {
  const context = use(ServicesContext)
  if (!context)
    throw new Error('useServices must be called below ServicesContext')
  return context
}
