import { RootStack } from '@/app/navigation/root-stack'
import { JournalEditorScreen } from './journal-editor-screen'
import { JournalScreen } from './journal-screen'

export const journalRoutes = (
  <>
    <RootStack.Screen name="Journal" getComponent={() => JournalScreen} />
    <RootStack.Screen name="JournalEditor" getComponent={() => JournalEditorScreen} />
  </>
)
