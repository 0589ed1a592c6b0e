import type { KeyValueStore } from '@/platform/key-value-store'
import type { Permission, PermissionStatus } from '@/platform/permission'
import { createStoredValue } from './fake-key-value-store'

export interface FakePermission extends Permission {
  isGranted: () => boolean
  setPermissionStatus: (status: PermissionStatus) => void
}

/** A request grants an undetermined permission and leaves a denied one denied. */
export function createFakePermission(
  keyValueStore: KeyValueStore,
  name: string,
  initialStatus: PermissionStatus = 'undetermined',
): FakePermission {
  const status = createStoredValue(keyValueStore, `permission.${name}`, initialStatus)
  return {
    getPermissionStatus: async () => status.getValue(),
    async requestPermission() {
      if (status.getValue() === 'undetermined')
        status.setValue('granted')
      return status.getValue()
    },
    isGranted: () => status.getValue() === 'granted',
    setPermissionStatus: status.setValue,
  }
}
