import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useWorkoutOverviewQuery } from '@/hooks/queries/workouts'
import { useAppNavigation } from '@/hooks/use-app-navigation'

/** Replaces the screen by the summary of a workout that the watch has finished. */
export function EndedWorkoutRedirect({ workoutId }: { workoutId: string }) {
  const navigation = useAppNavigation()
  const isFocused = useIsFocused()
  const isFinished = Boolean(useWorkoutOverviewQuery(workoutId).data)

  useEffect(() => {
    if (isFinished && isFocused)
      navigation.replace('WorkoutSummary', { workoutId, isJustFinished: true })
  }, [isFinished, isFocused, navigation, workoutId])

  return null
}
