import { RootStack } from '@/app/navigation/root-stack'
import { AppGroupEditorScreen } from './app-group-editor-screen'
import { AppGroupScreen } from './app-group-screen'
import { ChallengeScreen } from './challenge-screen'
import { PauseScreen } from './pause-screen'

export const focusRoutes = (
  <>
    <RootStack.Screen name="AppGroup" component={AppGroupScreen} />
    <RootStack.Screen name="AppGroupEditor" component={AppGroupEditorScreen} />
    <RootStack.Screen name="Challenge" component={ChallengeScreen} />
    <RootStack.Screen name="Pause" component={PauseScreen} options={{ animation: 'fade', gestureEnabled: false }} />
  </>
)
