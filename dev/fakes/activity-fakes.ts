import type { CoreFakes } from './core-fakes'

export function createActivityFakes(_coreFakes: CoreFakes) {
  return {}
}
