import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets'
import type { TimerPhase } from '@/platform/live-timer'
import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui'
import { font, frame, monospacedDigit, multilineTextAlignment, padding } from '@expo/ui/swift-ui/modifiers'

export interface TimerLayoutProps {
  currentPhase: TimerPhase
  stalePhase: TimerPhase
}

/** The `widget` directive turns this function into source text for the extension, so it can use only @expo/ui's names. */
export function renderTimerLayout(props: TimerLayoutProps, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget'
  // A timer text needs an upper bound also when it counts up. iOS ends an activity well before this.
  const maxDurationMs = 24 * 60 * 60 * 1000
  const phase = environment.isStale ? props.stalePhase : props.currentPhase

  function renderClock(fontSize: number) {
    if (phase.startAt === undefined)
      return null
    return (
      <Text
        timerInterval={{ lower: new Date(phase.startAt), upper: new Date(phase.endAt ?? phase.startAt + maxDurationMs) }}
        countsDown={phase.endAt !== undefined}
        // Without a width, a timer text takes all the available space.
        modifiers={[
          font({ size: fontSize, weight: 'bold' }),
          monospacedDigit(),
          multilineTextAlignment('trailing'),
          frame({ width: fontSize * 4.2, alignment: 'trailing' }),
        ]}
      />
    )
  }

  const icon = <Image systemName="timer" />
  const banner = (
    <HStack modifiers={[padding({ all: 16 })]}>
      <VStack alignment="leading">
        <Text modifiers={[font({ size: 17, weight: 'bold' })]}>{phase.title}</Text>
        <Text modifiers={[font({ size: 14 })]}>{phase.detail}</Text>
      </VStack>
      <Spacer />
      {renderClock(32)}
    </HStack>
  )
  return { banner, expandedBottom: banner, compactLeading: icon, compactTrailing: renderClock(13), minimal: icon }
}
