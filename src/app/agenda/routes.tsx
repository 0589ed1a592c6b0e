import { RootStack } from '@/app/navigation/root-stack'
import { AgendaScreen } from './agenda-screen'
import { EventEditorScreen, NewEventScreen } from './event-editor-screen'

// `getId` makes a tapped reminder open its own editor, instead of reusing one that holds another item's input.
export const agendaRoutes = (
  <>
    <RootStack.Screen name="Agenda" getComponent={() => AgendaScreen} />
    <RootStack.Screen name="NewEvent" getComponent={() => NewEventScreen} />
    <RootStack.Screen
      name="EventEditor"
      getComponent={() => EventEditorScreen}
      getId={({ params }) => `${params.eventId}:${params.date}`}
    />
  </>
)
