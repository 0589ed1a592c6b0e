import type { Photo } from '@/domain/photo'
import { clamp } from 'es-toolkit/math/clamp'
import { Image } from 'expo-image'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { Sheet } from '@/components/ui/sheet'
import { ZoomView } from '@/components/ui/zoom-view'
import { SPACING } from '@/config/tokens'
import { useDialogs } from '@/hooks/use-dialogs'
import { useServices } from '@/hooks/use-services'

interface PhotoViewerProps {
  photos: readonly Photo[]
  initialIndex: number
  onRemove?: (photo: Photo) => void
  onClose: () => void
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { padding: SPACING.md },
})

/** A full-screen photo with swipe and zoom. */
export function PhotoViewer({ photos, initialIndex, onRemove, onClose }: PhotoViewerProps) {
  const { t } = useTranslation()
  const { fileStore } = useServices()
  const { requestConfirmation } = useDialogs()
  const [requestedIndex, setRequestedIndex] = useState(initialIndex)
  const index = clamp(requestedIndex, 0, photos.length - 1)
  const photo = photos[index]
  const movePhotoIndex = (offset: number) => setRequestedIndex(index + offset)

  async function requestRemoval(removedPhoto: Photo) {
    const isConfirmed = await requestConfirmation({
      title: t('photos.removeTitle'),
      message: t('photos.removeMessage'),
      confirmLabel: t('actions.remove'),
      isDestructive: true,
    })
    if (!isConfirmed)
      return
    if (photos.length === 1)
      onClose()
    onRemove?.(removedPhoto)
  }

  if (!photo)
    return null
  return (
    <Sheet title={t('photos.position', { position: index + 1, total: photos.length })} isFullHeight onClose={onClose}>
      <ZoomView key={photo.id} maxScale={5} style={styles.fill} onSwipe={movePhotoIndex}>
        <Image source={fileStore.getFileUri(photo.path)} contentFit="contain" cachePolicy="memory" style={styles.fill} />
      </ZoomView>
      <Row justify="space-between" style={styles.toolbar}>
        <IconButton
          icon="chevron-back"
          label={t('photos.previous')}
          isFilled
          isDisabled={index === 0}
          isRepeatable
          onPress={() => movePhotoIndex(-1)}
        />
        {onRemove && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('photos.remove')}
            onPress={() => requestRemoval(photo)}
          />
        )}
        <IconButton
          icon="chevron-forward"
          label={t('photos.next')}
          isFilled
          isDisabled={index === photos.length - 1}
          isRepeatable
          onPress={() => movePhotoIndex(1)}
        />
      </Row>
    </Sheet>
  )
}
