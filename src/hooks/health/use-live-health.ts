import type { WatchReading } from '@/platform/watch-connection'
import { compact } from 'es-toolkit/array/compact'
import { maxBy } from 'es-toolkit/array/maxBy'
import { useEffect, useState } from 'react'
import { isSampleLive } from '@/domain/health/health-record'
import { useLiveHealthQuery } from '@/hooks/queries/health'
import { useClockValue } from '@/hooks/use-clock'
import { useServices } from '@/hooks/use-services'

export interface LiveSession {
  id: string
  startedAt: number
}

function useWatchReading(workoutId: string) {
  const { watchConnection } = useServices()
  const [reading, setReading] = useState<WatchReading | null>(null)
  useEffect(() => watchConnection?.subscribeToReadings(setReading), [watchConnection])
  return reading?.workoutId === workoutId ? reading : null
}

/** The newest values from the health store and the watch. `isLive` is false once `heartRate` is stale. */
export function useLiveHealth({ id, startedAt }: LiveSession) {
  const { data: storeValues } = useLiveHealthQuery(startedAt)
  const watchReading = useWatchReading(id)
  const heartRate = maxBy(compact([storeValues?.heartRate, watchReading]), sample => sample.measuredAt) ?? null
  const activeKcal = Math.round(Math.max(storeValues?.activeKcal ?? 0, watchReading?.activeKcal ?? 0)) || null
  const isLive = useClockValue(now => heartRate !== null && isSampleLive(heartRate, now))
  return { heartRate, isLive, activeKcal }
}
