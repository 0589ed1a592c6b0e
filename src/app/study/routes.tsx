import { RootStack } from '@/app/navigation/root-stack'
import { StudyScreen } from './study-screen'
import { StudyTimerScreen } from './study-timer-screen'

export const studyRoutes = (
  <>
    <RootStack.Screen name="Study" getComponent={() => StudyScreen} />
    <RootStack.Screen name="StudyTimer" getComponent={() => StudyTimerScreen} />
  </>
)
