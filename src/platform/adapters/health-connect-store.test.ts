import type { HealthStore } from '@/platform/health-store'
import { HEALTH_RANGE, HEALTH_WORKOUT } from '@test/support/health'
import { Linking, NativeModules, Platform } from 'react-native'

const SDK_UNAVAILABLE = 1
const SDK_AVAILABLE = 3

const nativeModule = {
  getSdkStatus: jest.fn(),
  initialize: async () => true,
  getGrantedPermissions: jest.fn(),
  requestPermission: async () => [],
  aggregateRecord: async () => ({ BPM_AVG: 128, ACTIVE_CALORIES_TOTAL: { inKilocalories: 310 } }),
  insertRecords: jest.fn(),
}

let store: HealthStore
beforeEach(() => {
  // The library selects its native module when it is first evaluated.
  NativeModules.HealthConnect = nativeModule
  jest.spyOn(Platform, 'select').mockImplementation(options => options.android)
  store = jest.requireActual<typeof import('./health-connect-store')>('./health-connect-store').createHealthConnectStore()
  nativeModule.getSdkStatus.mockResolvedValue(SDK_AVAILABLE)
  nativeModule.getGrantedPermissions.mockResolvedValue([])
})

describe('createHealthConnectStore', () => {
  it('reads only the granted types', async () => {
    nativeModule.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType: 'HeartRate' }])

    expect(await store.getValues(HEALTH_RANGE)).toEqual({ avgHeartRateBpm: 128, activeKcal: null })
  })

  it('reports a refused or cancelled prompt as denied', async () => {
    expect(await store.requestPermission()).toBe('denied')
  })

  it('opens the store page when Health Connect is not installed', async () => {
    nativeModule.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE)

    await store.requestPermission()

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('com.google.android.apps.healthdata'))
  })

  it('rejects a failed save', async () => {
    nativeModule.insertRecords.mockRejectedValue(new Error('Rate limited'))

    await expect(store.saveWorkout(HEALTH_WORKOUT)).rejects.toThrow('Rate limited')
  })
})
