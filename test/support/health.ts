import type { HealthStoreWorkout } from '@/platform/health-store'

export const HEALTH_RANGE = { startAt: 1_800_000_000_000, endAt: 1_800_003_600_000 }

export const HEALTH_WORKOUT: HealthStoreWorkout = {
  id: 'workout',
  activity: 'strength',
  startedAt: HEALTH_RANGE.startAt,
  endedAt: HEALTH_RANGE.endAt,
  distanceM: null,
  activeKcal: null,
  version: 1,
}
