import type { ComponentProps } from 'react'
import { formatTimer } from '@/domain/date'
import { useClockValue } from '@/hooks/use-clock'
import { Text } from './text'

interface TimerTextProps extends ComponentProps<typeof Text> {
  getDurationSec: (now: number) => number
}

/** A running timer. Only this text re-renders as time passes. */
export function TimerText({ getDurationSec, ...textProps }: TimerTextProps) {
  const timerText = useClockValue(now => formatTimer(getDurationSec(now)))
  return <Text role="timer" isTabular {...textProps}>{timerText}</Text>
}
