import { useTranslation } from 'react-i18next'
import { RunningBar } from '@/components/ui/running-bar'
import { TimerText } from '@/components/ui/timer-text'
import { computeElapsedSec, computeRemainingRestSec } from '@/domain/gym/workout'
import { useActiveWorkoutQuery } from '@/hooks/queries/workouts'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useClockValue } from '@/hooks/use-clock'

export function ActiveWorkoutBar() {
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  const { data: workout } = useActiveWorkoutQuery()
  const isResting = useClockValue(now => (workout?.restEndsAt ?? 0) > now)
  if (!workout)
    return null
  return (
    <RunningBar
      icon={isResting ? 'timer-outline' : 'barbell'}
      title={isResting ? `${t('rest.title')} · ${workout.name}` : workout.name}
      accessibilityLabel={t('workout.return')}
      onPress={() => navigation.navigate('ActiveWorkout')}
    >
      <TimerText
        variant="smallBold"
        color="textInverse"
        getDurationSec={now => (isResting ? computeRemainingRestSec : computeElapsedSec)(workout, now)}
      />
    </RunningBar>
  )
}
