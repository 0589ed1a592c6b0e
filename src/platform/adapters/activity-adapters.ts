import type { ActivityDependencies } from '@/platform/activity-dependencies'

export function createActivityAdapters(): ActivityDependencies {
  return {}
}
