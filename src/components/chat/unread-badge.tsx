import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui/text'
import { RADIUS } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

const MAX_DISPLAYED_COUNT = 99

const styles = StyleSheet.create({
  badge: { minWidth: 20, paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.pill },
})

export function UnreadBadge({ count }: { count: number }) {
  const { colors } = useTheme()
  return count > 0 && (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.accent }]}>
      <Text variant="caption" color="textInverse" maxFontSizeMultiplier={1.3} isCentered isTabular>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  )
}
