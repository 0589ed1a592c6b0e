import type { GestureResponderEvent } from 'react-native'
import { useId } from 'react'
import { DURATION_MS } from '@/config/tokens'

interface Tap {
  controlId: string
  pageX: number
  pageY: number
  timeStamp: number
}

const DOUBLE_TAP_RADIUS = 24

// Shared by all controls, because the second tap lands on whichever control has replaced the first.
let lastAcceptedTap: Tap | null = null

function isDoubleTap(firstTap: Tap, secondTap: Tap): boolean {
  const intervalMs = secondTap.timeStamp - firstTap.timeStamp
  const distance = Math.hypot(secondTap.pageX - firstTap.pageX, secondTap.pageY - firstTap.pageY)
  return intervalMs > 0 && intervalMs < DURATION_MS.doubleTap && distance < DOUBLE_TAP_RADIUS
}

function acceptTap(tap: Tap, isRepeatable: boolean): boolean {
  const isRepetition = isRepeatable && tap.controlId === lastAcceptedTap?.controlId
  if (lastAcceptedTap && isDoubleTap(lastAcceptedTap, tap) && !isRepetition)
    return false
  lastAcceptedTap = tap
  return true
}

/**
 * Returns a function that records a tap and returns false for the second half of a double tap, on any control.
 * With `isRepeatable`, the caller still accepts a second tap when it also received the first.
 */
export function useTapGuard(isRepeatable = false) {
  const controlId = useId()
  return ({ nativeEvent: { pageX, pageY }, timeStamp }: GestureResponderEvent) =>
    acceptTap({ controlId, pageX, pageY, timeStamp }, isRepeatable)
}
