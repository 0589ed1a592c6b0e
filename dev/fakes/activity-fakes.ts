import type { CoreFakes } from './core-fakes'
import { createFakeScreenTime } from './fake-screen-time'

export function createActivityFakes({ clock, keyValueStore }: CoreFakes) {
  return { screenTime: createFakeScreenTime(clock, keyValueStore) }
}
