import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'
import { Touchable } from '@/components/ui/touchable'
import { RADIUS } from '@/config/tokens'
import { useServices } from '@/hooks/use-services'
import { useTheme } from '@/hooks/use-theme'

interface PhotoThumbnailProps {
  path: string
  label: string
  onPress: () => void
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1, borderRadius: RADIUS.md },
})

/** A square photo that fills the width of its parent. */
export function PhotoThumbnail({ path, label, onPress }: PhotoThumbnailProps) {
  const { fileStore } = useServices()
  const { colors } = useTheme()
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Image
        source={fileStore.getFileUri(path)}
        recyclingKey={path}
        cachePolicy="memory"
        style={[styles.image, { backgroundColor: colors.fill }]}
      />
    </Touchable>
  )
}
