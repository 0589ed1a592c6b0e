import { RootStack } from '@/app/navigation/root-stack'
import { SettingsScreen } from './settings-screen'

export const settingsRoutes = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
  </>
)
