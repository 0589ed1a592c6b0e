import { RootStack } from '@/app/navigation/root-stack'
import { AppGroupEditorScreen } from './app-group-editor-screen'
import { AppGroupScreen } from './app-group-screen'
import { ChallengeScreen } from './challenge-screen'
import { FocusScreen } from './focus-screen'
import { PauseScreen } from './pause-screen'

export const focusRoutes = (
  <>
    <RootStack.Screen name="Focus" getComponent={() => FocusScreen} />
    <RootStack.Screen name="AppGroup" getComponent={() => AppGroupScreen} />
    <RootStack.Screen name="AppGroupEditor" getComponent={() => AppGroupEditorScreen} />
    <RootStack.Screen name="Challenge" getComponent={() => ChallengeScreen} />
    <RootStack.Screen name="Pause" getComponent={() => PauseScreen} options={{ animation: 'fade', gestureEnabled: false }} />
  </>
)
