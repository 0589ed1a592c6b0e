import { useFormatters } from '@/hooks/use-formatters'

/** Returns a function that formats an average with two decimals, or as "—" when there is none. */
export function useAverageFormatter() {
  const { formatNumber } = useFormatters()
  return (average: number | null) => average === null ? '—' : formatNumber(average, 2)
}
