import type { FakePermission } from './fake-permission'
import type { PhotoPicker } from '@/platform/photo-picker'
import samplePhotoUris from './sample-photos.json'

const LIBRARY_PICK_COUNT = 3

/** One of eight drawn landscapes. They are JPEGs, as the real adapter's photos are, so the server accepts them. */
export function createSamplePhotoUri(photoIndex: number): string {
  return samplePhotoUris[photoIndex % samplePhotoUris.length]!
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
