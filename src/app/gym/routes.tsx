import { MeasurementsScreen } from '@/app/measurements/measurements-screen'
import { RootStack } from '@/app/navigation/root-stack'
import { ActiveWorkoutScreen } from './active-workout-screen'
import { BodyMapScreen } from './body-map-screen'
import { ExerciseDetailScreen } from './exercise-detail-screen'
import { ExerciseLibraryScreen } from './exercise-library-screen'
import { GymProgressScreen } from './gym-progress-screen'
import { GymScreen } from './gym-screen'
import { RecordsScreen } from './records-screen'
import { RoutineEditorScreen } from './routine-editor-screen'
import { StarterPlanScreen } from './starter-plan-screen'
import { StarterPlansScreen } from './starter-plans-screen'
import { WorkoutEditorScreen } from './workout-editor-screen'
import { WorkoutHistoryScreen } from './workout-history-screen'
import { WorkoutSummaryScreen } from './workout-summary-screen'

export const gymRoutes = (
  <>
    <RootStack.Screen name="Gym" getComponent={() => GymScreen} />
    <RootStack.Screen name="ExerciseLibrary" getComponent={() => ExerciseLibraryScreen} />
    <RootStack.Screen name="ExerciseDetail" getComponent={() => ExerciseDetailScreen} />
    <RootStack.Screen name="RoutineEditor" getComponent={() => RoutineEditorScreen} />
    <RootStack.Screen name="ActiveWorkout" getComponent={() => ActiveWorkoutScreen} />
    <RootStack.Screen name="WorkoutSummary" getComponent={() => WorkoutSummaryScreen} />
    <RootStack.Screen name="WorkoutEditor" getComponent={() => WorkoutEditorScreen} />
    <RootStack.Screen name="WorkoutHistory" getComponent={() => WorkoutHistoryScreen} />
    <RootStack.Screen name="Records" getComponent={() => RecordsScreen} />
    <RootStack.Screen name="BodyMap" getComponent={() => BodyMapScreen} />
    <RootStack.Screen name="Measurements" getComponent={() => MeasurementsScreen} />
    <RootStack.Screen name="GymProgress" getComponent={() => GymProgressScreen} />
    <RootStack.Screen name="StarterPlans" getComponent={() => StarterPlansScreen} />
    <RootStack.Screen name="StarterPlan" getComponent={() => StarterPlanScreen} />
  </>
)
