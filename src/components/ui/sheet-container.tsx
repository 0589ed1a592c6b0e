import type { PropsWithChildren } from 'react'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { createStore, useStore } from 'zustand'
import { DURATION_MS } from '@/config/tokens'
import { Overlay } from './overlay'

// The library normally unmounts the container sooner, when the closing animation completes.
const CLOSE_TIMEOUT_MS = DURATION_MS.transition * 2

const styles = StyleSheet.create({
  open: { flex: 1, pointerEvents: 'box-none' },
  closing: { flex: 1, pointerEvents: 'box-only' },
})

/**
 * Creates the `containerComponent` of one sheet, which stays in the portal after its `Sheet` has unmounted.
 * After `startClosing` it absorbs all touches, and removes the sheet even if the closing animation is interrupted.
 */
export function createSheetContainer() {
  const isClosingStore = createStore(() => false)

  function SheetContainer({ children }: PropsWithChildren) {
    const isClosing = useStore(isClosingStore)
    const [hasTimedOut, setHasTimedOut] = useState(false)

    useEffect(() => {
      if (!isClosing)
        return
      const timeout = setTimeout(() => setHasTimedOut(true), CLOSE_TIMEOUT_MS)
      return () => clearTimeout(timeout)
    }, [isClosing])

    return !hasTimedOut && (
      <Overlay>
        <View aria-hidden={isClosing} collapsable={false} style={isClosing ? styles.closing : styles.open}>{children}</View>
      </Overlay>
    )
  }

  return { SheetContainer, startClosing: () => isClosingStore.setState(true) }
}
