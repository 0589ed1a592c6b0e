import type { HabitStatus } from '@/domain/habits/habit'
import { StyleSheet } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { StackingRow } from '@/components/ui/stacking-row'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { MIN_TOUCH_SIZE } from '@/config/tokens'
import { useHabitFormatters } from '@/hooks/habits/use-habit-formatters'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { HabitCheckButton } from './habit-check-button'
import { RelapseButton } from './relapse-button'

const styles = StyleSheet.create({
  summary: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  details: { rowGap: 0 },
})

/** A habit's name, streak and progress, which open its screen, beside the button that logs today. */
export function HabitRow({ status }: { status: HabitStatus }) {
  const { habit, streak, isPeriodMet } = status
  const navigation = useAppNavigation()
  const { formatStreak, formatPeriodProgress } = useHabitFormatters()
  const streakText = formatStreak(habit.period, streak)
  const progressText = formatPeriodProgress(status)
  const streakColor = streak > 0 ? 'streak' : 'textSecondary'

  return (
    <StackingRow trailing={habit.kind === 'anti' ? <RelapseButton habit={habit} /> : <HabitCheckButton status={status} />}>
      <Touchable
        aria-label={`${habit.name}, ${streakText}, ${progressText}`}
        style={styles.summary}
        onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
      >
        <Text variant="bodyBold" numberOfLines={2}>{habit.name}</Text>
        <Row isWrapping style={styles.details}>
          <Row gap="xs">
            <Icon name={habit.kind === 'anti' ? 'shield-checkmark' : 'flame'} size={14} color={streakColor} />
            <Text variant="smallBold" color={streakColor}>{streakText}</Text>
          </Row>
          <Text variant="small" color={isPeriodMet ? 'success' : 'textSecondary'}>{progressText}</Text>
        </Row>
      </Touchable>
    </StackingRow>
  )
}
