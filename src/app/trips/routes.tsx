import { RootStack } from '@/app/navigation/root-stack'
import { ExpenseEditorScreen } from './expense-editor-screen'
import { TripEditorScreen } from './trip-editor-screen'
import { TripScreen } from './trip-screen'
import { TripsScreen } from './trips-screen'

export const tripsRoutes = (
  <>
    <RootStack.Screen name="Trips" getComponent={() => TripsScreen} />
    <RootStack.Screen name="Trip" getComponent={() => TripScreen} />
    <RootStack.Screen name="TripEditor" getComponent={() => TripEditorScreen} />
    <RootStack.Screen name="ExpenseEditor" getComponent={() => ExpenseEditorScreen} />
  </>
)
