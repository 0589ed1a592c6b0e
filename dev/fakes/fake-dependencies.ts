import type { FakeEnvironment } from './core-fakes'
import type { Dependencies } from '@/services/dependencies'
import { createCoreFakes } from './core-fakes'

export function createFakeDependencies(environment: FakeEnvironment) {
  const coreFakes = createCoreFakes(environment)
  return { ...coreFakes } satisfies Dependencies
}

/** `Dependencies` together with the controls of each fake. */
export type FakeDependencies = ReturnType<typeof createFakeDependencies>
