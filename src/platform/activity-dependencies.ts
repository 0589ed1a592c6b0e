import type { ScreenTime } from './screen-time'

/** Screen time, the health store and the watch. */
export interface ActivityDependencies {
  screenTime: ScreenTime
}
