import { RootStack } from '@/app/navigation/root-stack'
import { AboutScreen } from './about-screen'
import { ExportScreen } from './export-screen'
import { ImportScreen } from './import-screen'
import { RestoreScreen } from './restore-screen'
import { SettingsScreen } from './settings-screen'

export const settingsRoutes = (
  <>
    <RootStack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <RootStack.Screen name="Export" getComponent={() => ExportScreen} />
    <RootStack.Screen name="Restore" getComponent={() => RestoreScreen} />
    <RootStack.Screen name="Import" getComponent={() => ImportScreen} />
    <RootStack.Screen name="About" getComponent={() => AboutScreen} />
  </>
)
