import type { ActivityDependencies } from '@/platform/activity-dependencies'
import { createNativeScreenTime } from './native-screen-time'

export function createActivityAdapters(): ActivityDependencies {
  return { screenTime: createNativeScreenTime() }
}
