import type { Formatters } from '@/domain/formatters'
import { useStore } from 'zustand'
import { getFormatters } from '@/services/formatters'
import { useServices } from './use-services'

export function useFormatters(): Formatters {
  const context = useServices()
  return useStore(context.settingsStore, () => getFormatters(context))
}
