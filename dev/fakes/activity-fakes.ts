import type { CoreFakes } from './core-fakes'
import { createFakeHealthStore } from './fake-health-store'
import { createFakeLiveTimer } from './fake-live-timer'
import { createFakeScreenTime } from './fake-screen-time'
import { createFakeWatch } from './fake-watch'
import { createFakeWatchConnection } from './fake-watch-connection'

export function createActivityFakes(coreFakes: CoreFakes) {
  const { clock, keyValueStore, openSystemSettings } = coreFakes
  const watchConnection = createFakeWatchConnection()
  return {
    screenTime: createFakeScreenTime(clock, keyValueStore),
    healthStore: createFakeHealthStore(keyValueStore, openSystemSettings),
    liveTimer: createFakeLiveTimer(),
    watchConnection,
    watch: createFakeWatch(coreFakes, watchConnection),
  }
}
