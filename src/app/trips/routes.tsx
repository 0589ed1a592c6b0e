import { RootStack } from '@/app/navigation/root-stack'
import { ExpenseEditorScreen } from './expense-editor-screen'
import { TripEditorScreen } from './trip-editor-screen'
import { TripScreen } from './trip-screen'
import { TripsScreen } from './trips-screen'

export const tripsRoutes = (
  <>
    <RootStack.Screen name="Trips" component={TripsScreen} />
    <RootStack.Screen name="Trip" component={TripScreen} />
    <RootStack.Screen name="TripEditor" component={TripEditorScreen} />
    <RootStack.Screen name="ExpenseEditor" component={ExpenseEditorScreen} />
  </>
)
