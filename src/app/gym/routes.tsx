import { RootStack } from '@/app/navigation/root-stack'
import { ActiveWorkoutScreen } from './active-workout-screen'
import { BodyMapScreen } from './body-map-screen'
import { ExerciseDetailScreen } from './exercise-detail-screen'
import { ExerciseLibraryScreen } from './exercise-library-screen'
import { RecordsScreen } from './records-screen'
import { RoutineEditorScreen } from './routine-editor-screen'
import { WorkoutEditorScreen } from './workout-editor-screen'
import { WorkoutHistoryScreen } from './workout-history-screen'
import { WorkoutSummaryScreen } from './workout-summary-screen'

export const gymRoutes = (
  <>
    <RootStack.Screen name="ExerciseLibrary" component={ExerciseLibraryScreen} />
    <RootStack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
    <RootStack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
    <RootStack.Screen name="ActiveWorkout" component={ActiveWorkoutScreen} />
    <RootStack.Screen name="WorkoutSummary" component={WorkoutSummaryScreen} />
    <RootStack.Screen name="WorkoutEditor" component={WorkoutEditorScreen} />
    <RootStack.Screen name="WorkoutHistory" component={WorkoutHistoryScreen} />
    <RootStack.Screen name="Records" component={RecordsScreen} />
    <RootStack.Screen name="BodyMap" component={BodyMapScreen} />
  </>
)
