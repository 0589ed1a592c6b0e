import { createMemoryKeyValueStore } from '@dev/fakes/fake-key-value-store'
import { createSettingsStore } from './settings-store'

describe('createSettingsStore', () => {
  it.each([
    ['metric', 'kg', 'km'],
    ['uk', 'kg', 'mi'],
    ['us', 'lb', 'mi'],
  ] as const)('starts a new install in the %s system with %s and %s', (system, weightUnit, distanceUnit) => {
    expect(createSettingsStore(createMemoryKeyValueStore(), system).getState()).toMatchObject({ weightUnit, distanceUnit })
  })

  it('keeps the units of an existing install', () => {
    const keyValueStore = createMemoryKeyValueStore()
    createSettingsStore(keyValueStore, 'metric').setState({ isOnboardingComplete: true })

    expect(createSettingsStore(keyValueStore, 'us').getState().weightUnit).toBe('kg')
  })
})
