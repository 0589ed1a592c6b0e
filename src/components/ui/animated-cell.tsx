import type { FlashListRef } from '@shopify/flash-list'
import type { RefObject } from 'react'
import type { ViewProps } from 'react-native'
import { xorBy } from 'es-toolkit/array/xorBy'
import { createContext, use, useLayoutEffect, useState } from 'react'
import Animated from 'react-native-reanimated'
import { ROW_ANIMATIONS } from './animated-rows'

export const CellAnimationContext = createContext(false)

/** FlashList's cell container. It animates only on request, because scrolling also moves a cell when it is recycled. */
export function AnimatedCell(viewProps: ViewProps) {
  const isAnimationEnabled = use(CellAnimationContext)
  return <Animated.View {...viewProps} {...isAnimationEnabled && ROW_ANIMATIONS} />
}

/** Enables the cell animations when `nextItems` adds or removes exactly one item, and disables them for a larger change. */
export function useAnimatedItems<Item extends { id: string }>(
  nextItems: readonly Item[],
  listRef: RefObject<FlashListRef<Item> | null>,
) {
  const [isAnimationEnabled, setIsAnimationEnabled] = useState(false)
  // Not `useDeferredValue`: FlashList changes its own state while it renders, so an interrupted render corrupts it.
  const [previousItems, setPreviousItems] = useState(nextItems)
  const changedCount = previousItems === nextItems ? 0 : xorBy(previousItems, nextItems, item => item.id).length
  const isSingleChange = changedCount === 1 && previousItems.length > 0
  if (changedCount > 0 && isAnimationEnabled !== isSingleChange)
    setIsAnimationEnabled(isSingleChange)

  useLayoutEffect(() => {
    if (isSingleChange)
      listRef.current?.prepareForLayoutAnimationRender()
    // eslint-disable-next-line react-hooks/set-state-in-effect -- A single change needs a second commit.
    setPreviousItems(nextItems)
  }, [isSingleChange, listRef, nextItems])

  return {
    // A removed cell needs its exiting animation one commit before it unmounts.
    items: isSingleChange ? previousItems : nextItems,
    isAnimationEnabled,
    disableAnimation: () => setIsAnimationEnabled(false),
  }
}
