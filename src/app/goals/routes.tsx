import { RootStack } from '@/app/navigation/root-stack'
import { GoalDetailScreen } from './goal-detail-screen'
import { GoalEditorScreen } from './goal-editor-screen'
import { GoalsScreen } from './goals-screen'

export const goalsRoutes = (
  <>
    <RootStack.Screen name="Goals" getComponent={() => GoalsScreen} />
    <RootStack.Screen name="GoalDetail" getComponent={() => GoalDetailScreen} />
    <RootStack.Screen name="GoalEditor" getComponent={() => GoalEditorScreen} />
  </>
)
