import { RootStack } from '@/app/navigation/root-stack'
import { JournalLockGuard } from '@/components/journal/journal-lock-guard'
import { JournalEditorScreen } from './journal-editor-screen'
import { JournalScreen } from './journal-screen'
import { JournalSettingsScreen } from './journal-settings-screen'

export const journalRoutes = (
  <RootStack.Group screenLayout={({ children }) => <JournalLockGuard>{children}</JournalLockGuard>}>
    <RootStack.Screen name="Journal" getComponent={() => JournalScreen} />
    <RootStack.Screen name="JournalEditor" getComponent={() => JournalEditorScreen} />
    <RootStack.Screen name="JournalSettings" getComponent={() => JournalSettingsScreen} />
  </RootStack.Group>
)
