import { AuthorizationRequestStatus, AuthorizationStatus } from '@kingstinct/react-native-healthkit'
import { HEALTH_RANGE, HEALTH_WORKOUT } from '@test/support/health'
import { createHealthKitStore } from './healthkit-store'

/** The methods of all of the library's native objects. */
const mockNative = {
  getRequestStatusForAuthorization: jest.fn(),
  authorizationStatusFor: jest.fn(),
  requestAuthorization: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  saveWorkoutSample: jest.fn(),
}

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => new Proxy({}, {
      get: (_target, methodName: keyof typeof mockNative) => (...values: unknown[]) => mockNative[methodName](...values),
    }),
  },
}))

const store = createHealthKitStore()

beforeEach(() => {
  Object.values(mockNative).forEach(method => method.mockReset())
  mockNative.getRequestStatusForAuthorization.mockResolvedValue(AuthorizationRequestStatus.unnecessary)
  mockNative.queryStatisticsForQuantity.mockResolvedValue({ averageQuantity: { quantity: 128 }, sumQuantity: { quantity: 310 } })
})

describe('createHealthKitStore', () => {
  it('reads the average heart rate and the calories', async () => {
    expect(await store.getValues(HEALTH_RANGE)).toEqual({ avgHeartRateBpm: 128, activeKcal: 310 })
  })

  it('runs no query before authorization was requested', async () => {
    mockNative.getRequestStatusForAuthorization.mockResolvedValue(AuthorizationRequestStatus.shouldRequest)

    expect(await store.getValues(HEALTH_RANGE)).toEqual({ avgHeartRateBpm: null, activeKcal: null })
  })

  it('reports a denial', async () => {
    mockNative.authorizationStatusFor.mockReturnValue(AuthorizationStatus.sharingDenied)

    expect(await store.requestPermission()).toBe('denied')
  })

  it('stays undetermined when the prompt is cancelled', async () => {
    mockNative.getRequestStatusForAuthorization.mockResolvedValue(AuthorizationRequestStatus.shouldRequest)

    expect(await store.requestPermission()).toBe('undetermined')
  })

  it('rejects a failed save', async () => {
    mockNative.saveWorkoutSample.mockRejectedValue(new Error('Protected health data is inaccessible'))

    await expect(store.saveWorkout(HEALTH_WORKOUT)).rejects.toThrow('inaccessible')
  })
})
