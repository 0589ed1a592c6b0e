import type { ImagePickerResult } from 'expo-image-picker'
import type { PhotoPicker } from '@/platform/photo-picker'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { getCameraPermissionsAsync, launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker'
import { createPermission, toPermissionStatus } from '@/platform/permission'

const JPEG_QUALITY = 0.8

function listAssetUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map(asset => asset.uri)
}

async function encodePhoto(sourceUri: string, maxEdgePixels: number): Promise<string> {
  const manipulation = ImageManipulator.manipulate(sourceUri)
  const original = await manipulation.renderAsync()
  const scale = Math.min(1, maxEdgePixels / Math.max(original.width, original.height))
  const resized = await manipulation.resize({ width: Math.round(original.width * scale) }).renderAsync()
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  // Decoded bitmaps are native memory, which the JavaScript garbage collector would free too late in a batch.
  for (const sharedObject of [original, resized, manipulation])
    sharedObject.release()
  return uri
}

export function createExpoPhotoPicker(): PhotoPicker {
  const cameraPermission = createPermission({
    getPermissionStatus: async () => toPermissionStatus(await getCameraPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await requestCameraPermissionsAsync()),
  })
  return {
    async pickPhotos(source, maxCount) {
      if (source === 'library')
        return listAssetUris(await launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: maxCount }))
      return await cameraPermission.requestPermission() === 'granted' ? listAssetUris(await launchCameraAsync()) : 'denied'
    },
    encodePhoto,
  }
}
