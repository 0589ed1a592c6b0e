import { RootStack } from '@/app/navigation/root-stack'
import { GoalDetailScreen } from './goal-detail-screen'
import { GoalEditorScreen } from './goal-editor-screen'
import { GoalsScreen } from './goals-screen'

export const goalsRoutes = (
  <>
    <RootStack.Screen name="Goals" component={GoalsScreen} />
    <RootStack.Screen name="GoalDetail" component={GoalDetailScreen} />
    <RootStack.Screen name="GoalEditor" component={GoalEditorScreen} />
  </>
)
