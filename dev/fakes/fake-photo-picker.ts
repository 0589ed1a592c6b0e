import type { FakePermission } from './fake-permission'
import type { PhotoPicker } from '@/platform/photo-picker'
import { encodeDataUri } from './fake-file-store'

const LIBRARY_PICK_COUNT = 3

/** A drawn landscape whose colours and shapes depend on `photoIndex`. */
export function createSamplePhotoUri(photoIndex: number): string {
  const hue = (200 + photoIndex * 47) % 360
  const peakX = 120 + photoIndex * 90 % 240
  return encodeDataUri(new TextEncoder().encode(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 600 600">
    <rect width="600" height="600" fill="hsl(${hue},70%,78%)"/>
    <circle cx="${600 - peakX}" cy="170" r="64" fill="#FFF7E0"/>
    <path d="M-60 600L${peakX} 230L620 600z" fill="hsl(${hue},38%,46%)"/>
    <path d="M120 600L${peakX + 230} 340L800 600z" fill="hsl(${hue},42%,28%)"/>
  </svg>`))
}

/** The camera returns one photo and the library three. */
export function createFakePhotoPicker(cameraPermission: FakePermission) {
  let photoCount = 0
  const photoPicker: PhotoPicker = {
    async pickPhotos(source, maxCount) {
      if (source === 'camera' && await cameraPermission.requestPermission() === 'denied')
        return 'denied'
      const length = source === 'camera' ? 1 : Math.min(LIBRARY_PICK_COUNT, maxCount)
      return Array.from({ length }, () => createSamplePhotoUri(photoCount++))
    },
    encodePhoto: async sourceUri => sourceUri,
  }
  return { ...photoPicker, cameraPermission }
}
