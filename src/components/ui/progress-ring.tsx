import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { useTheme } from '@/hooks/use-theme'
import { Column } from './layout'

interface ProgressRingProps extends PropsWithChildren {
  size: number
  strokeWidth: number
  /** 0 to 1; values outside are clamped. */
  fraction: number
  color: string
  isFilled?: boolean
}

/** A decorative ring around `children`, which must state the progress themselves. */
export function ProgressRing({ size, strokeWidth, fraction, color, isFilled, children }: ProgressRingProps) {
  const { colors } = useTheme()
  const center = size / 2
  const radius = center - strokeWidth / 2
  const circumference = 2 * Math.PI * radius
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth }

  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size}>
        <Circle {...circleProps} stroke={colors.fill} fill={isFilled ? color : 'none'} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            fill="none"
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[circumference * Math.min(fraction, 1), circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>{children}</Column>
    </View>
  )
}
