import { RootStack } from '@/app/navigation/root-stack'
import { AboutScreen } from './about-screen'
import { ExportScreen } from './export-screen'
import { ImportScreen } from './import-screen'
import { RestoreScreen } from './restore-screen'
import { SettingsScreen } from './settings-screen'

export const settingsRoutes = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Export" component={ExportScreen} />
    <RootStack.Screen name="Restore" component={RestoreScreen} />
    <RootStack.Screen name="Import" component={ImportScreen} />
    <RootStack.Screen name="About" component={AboutScreen} />
  </>
)
