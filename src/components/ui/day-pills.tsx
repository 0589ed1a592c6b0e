import type { LocalDate } from '@/domain/date'
import { StyleSheet } from 'react-native'
import { RADIUS, SPACING } from '@/config/tokens'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'
import { Icon } from './icon'
import { Column, Row } from './layout'
import { Text } from './text'

const STATUS_STYLES = {
  met: { background: 'streak', foreground: 'textInverse', icon: 'checkmark' },
  missed: { background: 'fill', foreground: 'textSecondary', icon: 'close' },
  skipped: { background: 'fill', foreground: 'textSecondary', icon: 'remove' },
  open: { background: 'surface', foreground: 'textSecondary', icon: 'ellipse-outline' },
} as const

export interface DayPill {
  date: LocalDate
  status: keyof typeof STATUS_STYLES
  /** `status` in the area's own words, for screen readers. */
  statusLabel: string
}

const styles = StyleSheet.create({
  pill: { paddingVertical: SPACING.sm, borderWidth: 2, borderRadius: RADIUS.pill },
})

/** A row of dates with their results. Today is outlined. */
export function DayPills({ days }: { days: readonly DayPill[] }) {
  const { colors } = useTheme()
  const { formatDate } = useFormatters()
  const todayDate = useTodayDate()
  return (
    <Row gap="xs">
      {days.map(({ date, status, statusLabel }) => {
        const { background, foreground, icon } = STATUS_STYLES[status]
        const defaultBorderColor = status === 'met' ? colors.streak : colors.fill
        const borderColor = date === todayDate ? colors.text : defaultBorderColor
        return (
          <Column
            key={date}
            accessible
            aria-label={`${formatDate(date, 'long')}: ${statusLabel}`}
            align="center"
            gap="xs"
            isFlexible
            style={[styles.pill, { backgroundColor: colors[background], borderColor }]}
          >
            <Text variant="caption" color={foreground}>{formatDate(date, 'weekdayNarrow')}</Text>
            <Icon name={icon} size={16} color={foreground} />
          </Column>
        )
      })}
    </Row>
  )
}
