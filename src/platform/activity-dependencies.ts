import type { HealthStore } from './health-store'
import type { ScreenTime } from './screen-time'
import type { WatchConnection } from './watch-connection'

/** Screen time, the health store and the watch. */
export interface ActivityDependencies {
  screenTime: ScreenTime
  healthStore: HealthStore
  /** null on Android, where a watch's measurements arrive through the health store. */
  watchConnection: WatchConnection | null
}
