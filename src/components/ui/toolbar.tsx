import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/tokens'

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, gap: SPACING.xs },
})

/** Controls that stay above the scrolling part of a `Screen` with `isScrollable={false}`. */
export function Toolbar({ children }: PropsWithChildren) {
  return <View style={styles.toolbar}>{children}</View>
}
