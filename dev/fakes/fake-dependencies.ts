import type { FakeEnvironment } from './core-fakes'
import type { SocialFakeEnvironment } from './social-fakes'
import type { Dependencies } from '@/services/dependencies'
import { createActivityFakes } from './activity-fakes'
import { createCoreFakes } from './core-fakes'
import { createSocialFakes } from './social-fakes'

export function createFakeDependencies(environment: FakeEnvironment & SocialFakeEnvironment) {
  const coreFakes = createCoreFakes(environment)
  return { ...coreFakes, ...createActivityFakes(coreFakes), ...createSocialFakes(coreFakes, environment) } satisfies Dependencies
}

/** `Dependencies` together with the controls of each fake. */
export type FakeDependencies = ReturnType<typeof createFakeDependencies>
