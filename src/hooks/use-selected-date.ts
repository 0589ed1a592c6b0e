import type { LocalDate } from '@/domain/date'
import { useState } from 'react'
import { useTodayDate } from './use-clock'

/** A calendar's selection. It follows today, also past midnight, until a date is set and after null is set. */
export function useSelectedDate(initialDate: LocalDate | null = null) {
  const todayDate = useTodayDate()
  const [selectedDate, setSelectedDate] = useState(initialDate)
  return [selectedDate ?? todayDate, setSelectedDate] as const
}
