import { RootStack } from '@/app/navigation/root-stack'
import { NoteEditorScreen } from './note-editor-screen'
import { NotesScreen } from './notes-screen'

export const notesRoutes = (
  <>
    <RootStack.Screen name="Notes" getComponent={() => NotesScreen} />
    <RootStack.Screen name="NoteEditor" getComponent={() => NoteEditorScreen} />
  </>
)
