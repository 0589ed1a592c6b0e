export interface GymRouteParams {
  Gym: undefined
  ExerciseLibrary: { region: string } | undefined
  ExerciseDetail: { exerciseId: string }
  RoutineEditor: { routineId: string } | undefined
  ActiveWorkout: undefined
  WorkoutSummary: { workoutId: string, isJustFinished?: boolean }
  WorkoutEditor: { workoutId: string }
  WorkoutHistory: undefined
  Records: undefined
  BodyMap: undefined
  GymProgress: undefined
  StarterPlans: undefined
  StarterPlan: { planId: string }
  Measurements: undefined
}
