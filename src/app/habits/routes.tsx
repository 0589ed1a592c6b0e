import { RootStack } from '@/app/navigation/root-stack'
import { HabitArchiveScreen } from './habit-archive-screen'
import { HabitDetailScreen } from './habit-detail-screen'
import { HabitEditorScreen } from './habit-editor-screen'
import { HabitOrderScreen } from './habit-order-screen'
import { HabitPausesScreen } from './habit-pauses-screen'
import { HabitsScreen } from './habits-screen'

export const habitsRoutes = (
  <>
    <RootStack.Screen name="Habits" getComponent={() => HabitsScreen} />
    <RootStack.Screen name="HabitDetail" getComponent={() => HabitDetailScreen} />
    <RootStack.Screen name="HabitEditor" getComponent={() => HabitEditorScreen} />
    <RootStack.Screen name="HabitOrder" getComponent={() => HabitOrderScreen} />
    <RootStack.Screen name="HabitArchive" getComponent={() => HabitArchiveScreen} />
    <RootStack.Screen name="HabitPauses" getComponent={() => HabitPausesScreen} />
  </>
)
