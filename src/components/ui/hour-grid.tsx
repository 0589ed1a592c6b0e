import type { PropsWithChildren } from 'react'
import type { SwatchName } from '@/config/tokens'
import { clamp } from 'es-toolkit/math/clamp'
import { range } from 'es-toolkit/math/range'
import { Fragment, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACING, TYPOGRAPHY } from '@/config/tokens'
import { wrapWords } from '@/domain/text'
import { useFontScale } from '@/hooks/use-font-scale'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'
import { Text } from './text'
import { Touchable } from './touchable'

export const HOUR_HEIGHT = 64
export const HOUR_LABEL_WIDTH = 60
const MAX_TITLE_LINE_COUNT = 3
const MIN_TITLE_FONT_SIZE = 9
const BOLD_CHARACTER_WIDTH_EM = 0.6
const BLOCK_PADDING = 3

const styles = StyleSheet.create({
  grid: { marginVertical: SPACING.md, marginRight: SPACING.sm },
  line: { position: 'absolute', left: HOUR_LABEL_WIDTH, right: 0, height: 1 },
  label: { position: 'absolute', width: HOUR_LABEL_WIDTH - SPACING.xs, textAlign: 'center' },
  content: { flex: 1, marginLeft: HOUR_LABEL_WIDTH },
  block: { position: 'absolute', padding: 1 },
  blockBody: { flex: 1, paddingHorizontal: BLOCK_PADDING, paddingVertical: 2, borderRadius: RADIUS.sm, overflow: 'hidden' },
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

interface BlockTitleProps {
  title: string
  width: number
  maxLineCount: number
  maxFontSizeMultiplier: number
}

/** The system breaks a word that is wider than its line. Here the font shrinks, and then each line is truncated by itself. */
function BlockTitle({ title, width, maxLineCount, maxFontSizeMultiplier }: BlockTitleProps) {
  const { fontScale } = useFontScale()
  const characterWidthEm = BOLD_CHARACTER_WIDTH_EM * Math.min(fontScale, maxFontSizeMultiplier)
  const maxWordLength = Math.max(1, ...title.split(' ').map(word => word.length))
  const fontSize = clamp(width / (maxWordLength * characterWidthEm), MIN_TITLE_FONT_SIZE, TYPOGRAPHY.caption.fontSize)

  return wrapWords(title, width / (fontSize * characterWidthEm), maxLineCount).map((line, lineIndex) => (
    <Text
      key={lineIndex}
      variant="caption"
      color="textInverse"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.blockTitle, { fontSize }]}
    >
      {line}
    </Text>
  ))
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
  const [textWidth, setTextWidth] = useState(Infinity)
  const frame = {
    top: convertMinutesToPoints(offsetMin),
    height: convertMinutesToPoints(durationMin),
    left: `${columnIndex / columnCount * 100}%`,
    width: `${100 / columnCount}%`,
  } as const
  // A column of a week is too narrow for a larger word.
  const maxFontSizeMultiplier = columnCount > 3 ? 1 : 1.3
  const lineCount = Math.floor((frame.height - SPACING.sm) / TYPOGRAPHY.caption.lineHeight)

  return (
    <View style={[styles.block, frame]}>
      <Touchable
        aria-label={accessibilityLabel}
        style={[styles.blockBody, { backgroundColor: swatches[color] }]}
        onLayout={event => setTextWidth(event.nativeEvent.layout.width - 2 * BLOCK_PADDING)}
        onPress={onPress}
      >
        <BlockTitle
          title={title}
          width={textWidth}
          maxLineCount={clamp(lineCount - 1, 1, MAX_TITLE_LINE_COUNT)}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        />
        {lineCount > 1 && (
          <Text variant="caption" color="textInverse" numberOfLines={1} maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {detail}
          </Text>
        )}
      </Touchable>
    </View>
  )
}
