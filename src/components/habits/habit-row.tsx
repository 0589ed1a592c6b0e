import type { HabitStatus } from '@/domain/habits/habit'
import { StyleSheet } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { StackingRow } from '@/components/ui/stacking-row'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/tokens'
import { useHabitFormatters } from '@/hooks/habits/use-habit-formatters'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useFontScale } from '@/hooks/use-font-scale'
import { useTheme } from '@/hooks/use-theme'
import { HabitCheckButton } from './habit-check-button'
import { RelapseButton } from './relapse-button'

const styles = StyleSheet.create({
  summary: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  icon: { width: 32, height: 32, borderRadius: RADIUS.pill },
  details: { rowGap: 0 },
})

/** A habit's name, streak and progress, which open its screen, beside the button that logs today. */
export function HabitRow({ status, isCompact }: { status: HabitStatus, isCompact?: boolean }) {
  const { habit, streak, isPeriodMet } = status
  const navigation = useAppNavigation()
  const { formatStreak, formatPeriodProgress } = useHabitFormatters()
  const { swatches } = useTheme()
  const { isLargeText } = useFontScale()
  const streakText = formatStreak(habit.period, streak)
  const progressText = formatPeriodProgress(status)
  const streakColor = streak > 0 ? 'streak' : 'textSecondary'
  const isAnti = habit.kind === 'anti'
  const logButton = isAnti ? <RelapseButton status={status} /> : <HabitCheckButton status={status} isCompact={isCompact} />

  return (
    <StackingRow trailing={logButton}>
      <Touchable
        aria-label={`${habit.name}, ${streakText}, ${progressText}`}
        style={styles.summary}
        onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
      >
        {habit.icon && (
          <Column align="center" justify="center" style={[styles.icon, { backgroundColor: swatches[habit.color] }]}>
            <Icon name={habit.icon} size={18} color="textInverse" />
          </Column>
        )}
        <Column isFlexible>
          <Text variant="bodyBold" numberOfLines={isCompact && !isLargeText ? 1 : 2}>{habit.name}</Text>
          <Row isWrapping style={styles.details}>
            <Row gap="xs">
              <Icon name={isAnti ? 'shield-checkmark' : 'flame'} size={14} color={streakColor} />
              <Text variant="smallBold" color={streakColor}>{isCompact && !isAnti ? streak : streakText}</Text>
            </Row>
            {!(isCompact && isAnti) && (
              <Text variant="small" color={isPeriodMet ? 'success' : 'textSecondary'}>{progressText}</Text>
            )}
          </Row>
        </Column>
      </Touchable>
    </StackingRow>
  )
}
