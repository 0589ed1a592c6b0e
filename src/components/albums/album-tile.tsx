import type { AlbumOverview } from '@/domain/albums/album'
import { Image } from 'expo-image'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { RADIUS, SPACING } from '@/config/tokens'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useServices } from '@/hooks/use-services'
import { useTheme } from '@/hooks/use-theme'

const styles = StyleSheet.create({
  cover: { aspectRatio: 1, marginBottom: SPACING.xs, borderRadius: RADIUS.lg, overflow: 'hidden' },
})

export function AlbumTile({ album: { id: albumId, name, photoCount, coverPath } }: { album: AlbumOverview }) {
  const { t } = useTranslation('albums')
  const navigation = useAppNavigation()
  const { fileStore } = useServices()
  const { colors } = useTheme()
  const countText = t('photoCount', { count: photoCount })

  return (
    <Touchable aria-label={`${name}, ${countText}`} onPress={() => navigation.navigate('Album', { albumId })}>
      <Column align="center" justify="center" style={[styles.cover, { backgroundColor: colors.fill }]}>
        {coverPath === null && <Icon name="images-outline" size={40} color="textSecondary" />}
        {coverPath !== null && (
          <Image
            source={fileStore.getFileUri(coverPath)}
            recyclingKey={coverPath}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        )}
      </Column>
      <Text variant="bodyBold" numberOfLines={2} maxFontSizeMultiplier={1.5}>{name}</Text>
      <Text variant="small" color="textSecondary">{countText}</Text>
    </Touchable>
  )
}
