import { setImmediate as waitForNextTask } from 'node:timers/promises'
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native'
import { createBleDiscovery } from './ble-discovery'

const mockNative = { state: 'PoweredOn', isScanning: false }

jest.mock('react-native-ble-plx/src/BleModule', () => ({
  ...jest.requireActual('react-native-ble-plx/src/BleModule'),
  BleModule: {
    ScanEvent: 'ScanEvent',
    StateChangeEvent: 'StateChangeEvent',
    createClient() {},
    addListener() {},
    removeListeners() {},
    state: async () => mockNative.state,
    startDeviceScan: async () => mockNative.isScanning = true,
    stopDeviceScan: async () => mockNative.isScanning = false,
  },
}))

jest.mock('expo', () => ({
  requireNativeModule: () => ({ startAdvertising: async () => {}, stopAdvertising: async () => {} }),
}))

const listener = { onStatusChange: jest.fn(), onServiceUuid: jest.fn(), onError: jest.fn() }
let stopSession = () => {}

async function startSession() {
  stopSession = createBleDiscovery().startSession(listener).stop
  await waitForNextTask()
}

async function emitNativeEvent(eventName: string, payload: unknown) {
  DeviceEventEmitter.emit(eventName, payload)
  await waitForNextTask()
}

afterEach(() => {
  stopSession()
  jest.restoreAllMocks()
  Object.values(listener).forEach(callback => callback.mockClear())
  mockNative.state = 'PoweredOn'
})

describe('createBleDiscovery', () => {
  it('reports a device once after Bluetooth was turned off and on', async () => {
    await startSession()
    await emitNativeEvent('StateChangeEvent', 'PoweredOff')
    await emitNativeEvent('StateChangeEvent', 'PoweredOn')

    await emitNativeEvent('ScanEvent', [null, { serviceUUIDs: ['uuid'] }])

    expect(listener.onServiceUuid.mock.calls).toEqual([['uuid']])
  })

  it('reports a denial on iOS', async () => {
    mockNative.state = 'Unauthorized'

    await startSession()

    expect(listener.onStatusChange.mock.calls).toEqual([['denied']])
  })

  it('reports a denial on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(jest.fn().mockResolvedValue({ scan: 'denied' }))

    await startSession()

    expect(listener.onStatusChange.mock.calls).toEqual([['denied']])
  })

  it('ends the scan when the session stops', async () => {
    await startSession()
    expect(mockNative.isScanning).toBe(true)

    stopSession()

    expect(mockNative.isScanning).toBe(false)
  })

  it('reports a failed scan', async () => {
    await startSession()

    await emitNativeEvent('ScanEvent', [JSON.stringify({ errorCode: 600 }), null])

    expect(listener.onError).toHaveBeenCalledWith(expect.objectContaining({ errorCode: 600 }))
  })
})
