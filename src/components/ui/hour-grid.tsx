import type { PropsWithChildren } from 'react'
import type { SwatchName } from '@/config/tokens'
import { clamp } from 'es-toolkit/math/clamp'
import { range } from 'es-toolkit/math/range'
import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACING, TYPOGRAPHY } from '@/config/tokens'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'
import { Text } from './text'
import { Touchable } from './touchable'

export const HOUR_HEIGHT = 64
export const HOUR_LABEL_WIDTH = 60
const MAX_TITLE_LINE_COUNT = 3

const styles = StyleSheet.create({
  grid: { marginVertical: SPACING.md, marginRight: SPACING.sm },
  line: { position: 'absolute', left: HOUR_LABEL_WIDTH, right: 0, height: 1 },
  label: { position: 'absolute', width: HOUR_LABEL_WIDTH - SPACING.xs, textAlign: 'center' },
  content: { flex: 1, marginLeft: HOUR_LABEL_WIDTH },
  block: { position: 'absolute', padding: 1 },
  blockBody: { flex: 1, paddingHorizontal: SPACING.xs, paddingVertical: 2, borderRadius: RADIUS.sm, overflow: 'hidden' },
  blockTitle: { fontWeight: '700' },
})

export function convertMinutesToPoints(durationMin: number): number {
  return durationMin / 60 * HOUR_HEIGHT
}

/** Labelled hour lines behind `children`, which fill the area beside the labels. */
export function HourGrid({ startHour, endHour, children }: PropsWithChildren<{ startHour: number, endHour: number }>) {
  const { colors } = useTheme()
  const { formatMinuteOfDay } = useFormatters()

  return (
    <View style={[styles.grid, { height: (endHour - startHour) * HOUR_HEIGHT }]}>
      {range(startHour, endHour + 1).map((hour, lineIndex) => (
        <Fragment key={hour}>
          <View style={[styles.line, { top: lineIndex * HOUR_HEIGHT, backgroundColor: colors.fill }]} />
          <Text
            aria-hidden
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1}
            style={[styles.label, { top: lineIndex * HOUR_HEIGHT - TYPOGRAPHY.caption.lineHeight / 2 }]}
          >
            {formatMinuteOfDay(hour * 60)}
          </Text>
        </Fragment>
      ))}
      <View style={styles.content}>{children}</View>
    </View>
  )
}

interface HourGridBlockProps {
  title: string
  detail: string
  accessibilityLabel: string
  color: SwatchName
  /** Minutes from the top of the grid. */
  offsetMin: number
  durationMin: number
  columnIndex: number
  columnCount: number
  onPress?: () => void
}

export function HourGridBlock(props: HourGridBlockProps) {
  const { title, detail, accessibilityLabel, color, offsetMin, durationMin, columnIndex, columnCount, onPress } = props
  const { swatches } = useTheme()
  const frame = {
    top: convertMinutesToPoints(offsetMin),
    height: convertMinutesToPoints(durationMin),
    left: `${columnIndex / columnCount * 100}%`,
    width: `${100 / columnCount}%`,
  } as const
  // A column of a week is too narrow for a larger word.
  const textProps = { variant: 'caption', color: 'textInverse', maxFontSizeMultiplier: columnCount > 3 ? 1 : 1.3 } as const
  const lineCount = Math.floor((frame.height - SPACING.sm) / TYPOGRAPHY.caption.lineHeight)

  return (
    <View style={[styles.block, frame]}>
      <Touchable
        aria-label={accessibilityLabel}
        style={[styles.blockBody, { backgroundColor: swatches[color] }]}
        onPress={onPress}
      >
        <Text {...textProps} numberOfLines={clamp(lineCount - 1, 1, MAX_TITLE_LINE_COUNT)} style={styles.blockTitle}>
          {title}
        </Text>
        {lineCount > 1 && <Text {...textProps} numberOfLines={1}>{detail}</Text>}
      </Touchable>
    </View>
  )
}
