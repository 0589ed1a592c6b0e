import { RootStack } from '@/app/navigation/root-stack'
import { CardioEditorScreen } from './cardio-editor-screen'
import { CardioScreen } from './cardio-screen'
import { CardioSessionScreen } from './cardio-session-screen'

export const cardioRoutes = (
  <>
    <RootStack.Screen name="Cardio" getComponent={() => CardioScreen} />
    <RootStack.Screen name="CardioSession" getComponent={() => CardioSessionScreen} />
    <RootStack.Screen name="CardioEditor" getComponent={() => CardioEditorScreen} />
  </>
)
