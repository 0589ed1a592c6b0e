import type { LocalDate } from '@/domain/date'
import { useSyncExternalStore } from 'react'
import { toLocalDate } from '@/domain/date'
import { useServices } from './use-services'

/** Derives a primitive from the current time. The component re-renders only when that value changes. */
export function useClockValue<Value extends string | number | boolean | null>(selectValue: (now: number) => Value) {
  const { clock } = useServices()
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock.getNow()))
}

export function useTodayDate(): LocalDate {
  return useClockValue(toLocalDate)
}
