import { RootStack } from '@/app/navigation/root-stack'
import { TaskEditorScreen } from './task-editor-screen'
import { TasksScreen } from './tasks-screen'

export const tasksRoutes = (
  <>
    <RootStack.Screen name="Tasks" getComponent={() => TasksScreen} />
    <RootStack.Screen name="TaskEditor" getComponent={() => TaskEditorScreen} />
  </>
)
