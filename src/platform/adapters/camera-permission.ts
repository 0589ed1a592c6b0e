import type { Permission } from '@/platform/permission'
import { VisionCamera } from 'react-native-vision-camera'
import { createPermission } from '@/platform/permission'

const STATUS_BY_CAMERA_STATUS = {
  'not-determined': 'undetermined',
  'authorized': 'granted',
  'denied': 'denied',
  'restricted': 'denied',
} as const

export function createCameraPermission(): Permission {
  const getPermissionStatus = async () => STATUS_BY_CAMERA_STATUS[VisionCamera.cameraPermissionStatus]
  return createPermission({
    getPermissionStatus,
    async requestPermission() {
      await VisionCamera.requestCameraPermission()
      return getPermissionStatus()
    },
  })
}
