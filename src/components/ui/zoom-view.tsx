import type { PropsWithChildren } from 'react'
import type { LayoutChangeEvent, StyleProp, ViewStyle } from 'react-native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { SPACING } from '@/config/tokens'
import { IconButton } from './button'
import { Row } from './layout'

interface ZoomViewProps extends PropsWithChildren {
  maxScale: number
  style?: StyleProp<ViewStyle>
  /** Called with 1 (next) or -1 (previous) after a horizontal swipe at scale 1. */
  onSwipe?: (offset: number) => void
}

const MIN_SWIPE_DISTANCE = 60
const BUTTON_ZOOM_FACTOR = 2

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  fill: { flex: 1 },
  buttons: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm },
})

/** A scale and translation around the viewport's centre, clamped so that the content always covers the viewport. */
function useZoomTransform(maxScale: number) {
  const viewport = useSharedValue({ width: 0, height: 0 })
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 })

  function setTransform(scale: number, x: number, y: number) {
    'worklet'
    const maxX = viewport.get().width * (scale - 1) / 2
    const maxY = viewport.get().height * (scale - 1) / 2
    transform.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) })
  }

  /** Multiplies the scale by `factor`, keeping the content under `focalPoint` in place. Returns the new scale. */
  function zoomBy(factor: number, focalPoint?: { x: number, y: number }) {
    'worklet'
    const { scale, x, y } = transform.get()
    const nextScale = clamp(scale * factor, 1, maxScale)
    const focalX = focalPoint ? focalPoint.x - viewport.get().width / 2 : 0
    const focalY = focalPoint ? focalPoint.y - viewport.get().height / 2 : 0
    const ratio = nextScale / scale
    setTransform(nextScale, focalX + (x - focalX) * ratio, focalY + (y - focalY) * ratio)
    return nextScale
  }

  function panBy(changeX: number, changeY: number) {
    'worklet'
    const { scale, x, y } = transform.get()
    setTransform(scale, x + changeX, y + changeY)
  }

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    viewport.set({ width: layout.width, height: layout.height })
  }

  return { transform, zoomBy, panBy, animatedStyle, handleLayout }
}

/** Pinch to zoom and drag to pan, with buttons that zoom too. */
export function ZoomView({ maxScale, style, onSwipe, children }: ZoomViewProps) {
  const { t } = useTranslation()
  const { transform, zoomBy, panBy, animatedStyle, handleLayout } = useZoomTransform(maxScale)
  const [settledScale, setSettledScale] = useState(1)

  const pinch = Gesture.Pinch()
    .onChange(event => zoomBy(event.scaleChange, { x: event.focalX, y: event.focalY }))
    .onEnd(() => scheduleOnRN(setSettledScale, transform.get().scale))
  // Disabled when it would do nothing, so that a surrounding list can scroll.
  const pan = Gesture.Pan()
    .withTestId('zoom-view-pan')
    .enabled(settledScale > 1 || onSwipe !== undefined)
    .maxPointers(1)
    .onChange(event => panBy(event.changeX, event.changeY))
    .onEnd(({ translationX }, isSuccessful) => {
      if (onSwipe && isSuccessful && transform.get().scale === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(translationX))
    })

  return (
    <View style={[styles.viewport, style]} onLayout={handleLayout}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, animatedStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <Row gap="xs" style={styles.buttons}>
        <IconButton
          icon="add"
          label={t('photos.zoomIn')}
          isFilled
          isDisabled={settledScale === maxScale}
          isRepeatable
          onPress={() => setSettledScale(zoomBy(BUTTON_ZOOM_FACTOR))}
        />
        {settledScale > 1 && (
          <IconButton
            icon="remove"
            label={t('photos.zoomOut')}
            isFilled
            isRepeatable
            onPress={() => setSettledScale(zoomBy(1 / BUTTON_ZOOM_FACTOR))}
          />
        )}
      </Row>
    </View>
  )
}
