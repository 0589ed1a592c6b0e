import { toLocalDate } from '@/domain/date'
import { useTodayDate } from './use-clock'
import { useFormatters } from './use-formatters'

/** Returns a function that formats an instant as "Tomorrow, 09:00". */
export function useDateTimeFormatter() {
  const { formatRelativeDate, formatTime } = useFormatters()
  const todayDate = useTodayDate()
  return (instant: number) => `${formatRelativeDate(toLocalDate(instant), todayDate)}, ${formatTime(instant)}`
}
