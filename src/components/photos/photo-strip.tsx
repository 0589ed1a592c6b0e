import type { Photo } from '@/domain/photo'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/tokens'
import { PhotoThumbnail } from './photo-thumbnail'
import { PhotoViewer } from './photo-viewer'

interface PhotoStripProps {
  photos: readonly Photo[]
  onRemove?: (photo: Photo) => void
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.sm },
  thumbnail: { width: 104 },
})

/** A scrolling row of stored photos that open in the viewer. */
export function PhotoStrip({ photos, onRemove }: PhotoStripProps) {
  const { t } = useTranslation()
  const [openIndex, setOpenIndex] = useState<number | null>(null)
  if (photos.length === 0)
    return null
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.thumbnail}>
            <PhotoThumbnail
              path={photo.path}
              label={t('photos.position', { position: index + 1, total: photos.length })}
              onPress={() => setOpenIndex(index)}
            />
          </View>
        ))}
      </ScrollView>
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onRemove={onRemove} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  )
}
