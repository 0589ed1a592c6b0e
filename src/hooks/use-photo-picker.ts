import type { PhotoSource } from '@/platform/photo-picker'
import { useTranslation } from 'react-i18next'
import { showErrorToast } from '@/lib/toast'
import { useDialogs } from './use-dialogs'
import { useServices } from './use-services'

/** Returns a function that offers the camera and the library, then passes up to `maxCount` URIs to `onPick`. */
export function usePhotoPicker(maxCount: number, onPick: (sourceUris: string[]) => void) {
  const { t } = useTranslation()
  const { photoPicker, openSystemSettings } = useServices()
  const { showMenu, requestConfirmation } = useDialogs()

  async function offerSystemSettings() {
    const isConfirmed = await requestConfirmation({
      title: t('photos.cameraDeniedTitle'),
      message: t('photos.cameraDeniedMessage'),
      confirmLabel: t('actions.openSettings'),
    })
    if (isConfirmed)
      await openSystemSettings()
  }

  async function pickPhotos(source: PhotoSource) {
    const result = await photoPicker.pickPhotos(source, maxCount)
    if (result === 'denied')
      await offerSystemSettings()
    else if (result.length > 0)
      onPick(result.slice(0, maxCount))
  }

  return () => showMenu({
    title: t('photos.add'),
    actions: [
      { label: t('photos.take'), icon: 'camera-outline', onPress: () => pickPhotos('camera').catch(showErrorToast) },
      { label: t('photos.choose'), icon: 'images-outline', onPress: () => pickPhotos('library').catch(showErrorToast) },
    ],
  })
}
