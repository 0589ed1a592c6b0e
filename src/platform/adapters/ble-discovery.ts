import type { Subscription } from 'react-native-ble-plx'
import type { BluetoothDiscovery, BluetoothStatus, DiscoveryListener, DiscoverySession } from '@/platform/bluetooth-discovery'
import { once } from 'es-toolkit/function/once'
import { requireNativeModule } from 'expo'
import { PermissionsAndroid, Platform } from 'react-native'
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx'

/** Implemented in modules/ble-advertiser. */
interface BleAdvertiserModule {
  startAdvertising: (serviceUuid: string) => Promise<void>
  stopAdvertising: () => Promise<void>
}

/** The other states are transient. */
const STATUS_BY_STATE: Partial<Record<State, BluetoothStatus>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
}

// Creating the manager shows the iOS permission prompt.
const getBleManager = once(() => new BleManager())

async function requestAndroidPermissions(): Promise<boolean> {
  if (Platform.OS !== 'android')
    return true
  const { ACCESS_FINE_LOCATION, BLUETOOTH_ADVERTISE, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS
  // Below API 31, a scan needs the location permission.
  const permissions = Platform.Version >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_ADVERTISE, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION]
  return Object.values(await PermissionsAndroid.requestMultiple(permissions)).every(result => result === 'granted')
}

function startSession({ onStatusChange, onServiceUuid, onError }: DiscoveryListener): DiscoverySession {
  const manager = getBleManager()
  const advertiser = requireNativeModule<BleAdvertiserModule>('BleAdvertiser')
  let stateSubscription: Subscription | undefined
  let advertisedUuid: string | undefined
  let isPoweredOn = false
  let isStopped = false

  function updateAdvertisement() {
    if (isPoweredOn && advertisedUuid !== undefined)
      advertiser.startAdvertising(advertisedUuid).catch(onError)
  }

  async function startScan() {
    // The library keeps the previous scan's listener until that scan is stopped.
    await manager.stopDeviceScan()
    if (!isPoweredOn)
      return
    // Unfiltered, because part of each UUID is random. Without duplicates, iOS would not report a changed UUID.
    await manager.startDeviceScan(null, { scanMode: ScanMode.LowLatency, allowDuplicates: true }, (error, device) => {
      // The state listener reports that Bluetooth was turned off.
      if (error && error.errorCode !== BleErrorCode.BluetoothPoweredOff)
        onError(error)
      device?.serviceUUIDs?.forEach(serviceUuid => onServiceUuid(serviceUuid))
    })
  }

  function handleStateChange(state: State) {
    const status = STATUS_BY_STATE[state]
    if (status)
      onStatusChange(status)
    isPoweredOn = status === 'ready'
    if (isPoweredOn)
      startScan().catch(onError)
    updateAdvertisement()
  }

  requestAndroidPermissions().then((isGranted) => {
    if (!isGranted)
      onStatusChange('denied')
    else if (!isStopped)
      stateSubscription = manager.onStateChange(handleStateChange, true)
  }, onError)

  return {
    advertiseUuid(serviceUuid) {
      advertisedUuid = serviceUuid
      updateAdvertisement()
    },
    stop() {
      isStopped = true
      isPoweredOn = false
      stateSubscription?.remove()
      Promise.all([manager.stopDeviceScan(), advertiser.stopAdvertising()]).catch(onError)
    },
  }
}

export function createBleDiscovery(): BluetoothDiscovery {
  return { startSession }
}
