import type { LocalDate } from '@/domain/date'
import { useState } from 'react'
import { useTodayDate } from './use-clock'

/** A calendar's selection. It follows today, also past midnight, unless another date is set. null selects today. */
export function useSelectedDate(initialDate: LocalDate | null = null) {
  const todayDate = useTodayDate()
  const [selectedDate, setSelectedDate] = useState(initialDate)
  const selectDate = (date: LocalDate | null) => setSelectedDate(date === todayDate ? null : date)
  return [selectedDate ?? todayDate, selectDate] as const
}
