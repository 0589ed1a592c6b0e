import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useClockValue } from '@/hooks/use-clock'
import { useServices } from '@/hooks/use-services'
import { rootKeys } from '@/lib/query-keys'
import { readLiveHealthValues, refreshHealthRecord } from '@/services/health/health-values'

// Health Connect has no change notifications, and limits the rate of reads.
const LIVE_POLL_INTERVAL_MS = 10_000
const SUMMARY_POLL_INTERVAL_MS = 30_000

/** Reads the health store again after each `intervalMs` on the app's clock. */
function usePolledHealthQuery<Data>(keyParts: unknown[], intervalMs: number, queryFn: () => Promise<Data>) {
  const pollIndex = useClockValue(now => Math.floor(now / intervalMs))
  const queryKey = [...rootKeys.health, ...keyParts, pollIndex]
  return useQuery({ queryKey, queryFn, placeholderData: keepPreviousData, gcTime: 0 })
}

export function useHealthRecordQuery(workoutId: string) {
  const context = useServices()
  return usePolledHealthQuery(['record', workoutId], SUMMARY_POLL_INTERVAL_MS, () => refreshHealthRecord(context, workoutId))
}

export function useLiveHealthQuery(startedAt: number) {
  const context = useServices()
  return usePolledHealthQuery(['live', startedAt], LIVE_POLL_INTERVAL_MS, () => readLiveHealthValues(context, startedAt))
}
