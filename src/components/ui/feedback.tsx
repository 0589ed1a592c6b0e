import type { PropsWithChildren } from 'react'
import { useEffect, useRef } from 'react'
import Animated, { BounceIn, useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated'
import { DURATION_MS } from '@/config/tokens'
import { playSuccessHaptic } from '@/lib/haptics'

const PULSE_SCALE = 1.2
const PULSE_TIMING = { duration: DURATION_MS.transition / 2 }
// The delay lets a screen transition finish first.
const SUCCESS_ANIMATION = BounceIn.delay(DURATION_MS.transition)

/** Briefly enlarges `children` each time `isActive` changes to true. */
export function Pulse({ isActive, children }: PropsWithChildren<{ isActive: boolean }>) {
  const scale = useSharedValue(1)
  const wasActiveRef = useRef(isActive)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  useEffect(() => {
    if (isActive && !wasActiveRef.current)
      scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)))
    wasActiveRef.current = isActive
  }, [isActive, scale])

  return <Animated.View style={scaleStyle}>{children}</Animated.View>
}

/** On mount, animates `children` in and plays the success haptic. */
export function SuccessFeedback({ children }: PropsWithChildren) {
  useEffect(() => playSuccessHaptic(), [])
  return <Animated.View entering={SUCCESS_ANIMATION}>{children}</Animated.View>
}
