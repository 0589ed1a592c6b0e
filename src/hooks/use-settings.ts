import type { Weekday } from '@/domain/date'
import type { Settings } from '@/domain/settings/settings'
import { useStore } from 'zustand'
import { getWeekStartsOn } from '@/services/calendar'
import { useServices } from './use-services'

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settingsStore, settings => settings[key])
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useServices().settingsStore.setState
}

export function useWeekStartsOn(): Weekday {
  const context = useServices()
  return useStore(context.settingsStore, () => getWeekStartsOn(context))
}
