import type { HealthStore } from './health-store'
import type { LiveTimer } from './live-timer'
import type { ScreenTime } from './screen-time'
import type { WatchConnection } from './watch-connection'

/** Screen time, the health store, lock-screen timers and the watch. */
export interface ActivityDependencies {
  screenTime: ScreenTime
  healthStore: HealthStore
  liveTimer: LiveTimer
  /** null on Android, where a watch's measurements arrive through the health store. */
  watchConnection: WatchConnection | null
}
