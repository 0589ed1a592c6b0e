import type { CoreFakes } from './core-fakes'

export function createSocialFakes(_coreFakes: CoreFakes) {
  return {}
}
