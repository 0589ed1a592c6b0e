import type { PropsWithChildren } from 'react'
import type { SpacingName } from '@/config/tokens'
import { Children } from 'react'
import Animated, { FadeIn, FadeOut, LayoutAnimationConfig, LinearTransition } from 'react-native-reanimated'
import { DURATION_MS } from '@/config/tokens'
import { Column } from './layout'

export const ROW_ANIMATIONS = {
  entering: FadeIn.duration(DURATION_MS.transition),
  exiting: FadeOut.duration(DURATION_MS.transition / 2),
  layout: LinearTransition.duration(DURATION_MS.transition),
}

/** A column whose keyed `children` animate as they are added, removed or moved. `List` does this by itself. */
export function AnimatedRows({ gap, children }: PropsWithChildren<{ gap?: SpacingName }>) {
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <Column gap={gap} collapsable={false}>
        {Children.map(children, child => child && <Animated.View {...ROW_ANIMATIONS}>{child}</Animated.View>)}
      </Column>
    </LayoutAnimationConfig>
  )
}
