import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { useHasRouteChanged } from '@/hooks/use-route-change'

const styles = StyleSheet.create({
  visible: { pointerEvents: 'box-none' },
  hidden: { pointerEvents: 'none', opacity: 0, zIndex: -1 },
})

/** A modal layer above the navigator. While another screen covers the one that opened it, it is hidden but stays mounted. */
export function Overlay({ children }: PropsWithChildren) {
  const isHidden = useHasRouteChanged()
  return (
    <View
      aria-modal={!isHidden}
      aria-hidden={isHidden}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isHidden ? styles.hidden : styles.visible]}
    >
      {children}
    </View>
  )
}
