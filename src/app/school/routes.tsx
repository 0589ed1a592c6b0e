import { RootStack } from '@/app/navigation/root-stack'
import { AssignmentEditorScreen } from './assignment-editor-screen'
import { ExamDetailScreen } from './exam-detail-screen'
import { SchoolScreen } from './school-screen'
import { SubjectsScreen } from './subjects-screen'
import { TermsScreen } from './terms-screen'
import { TimetableScreen } from './timetable-screen'

// `getId` makes a tapped reminder open its own editor, instead of reusing one that holds another item's input.
export const schoolRoutes = (
  <>
    <RootStack.Screen name="School" getComponent={() => SchoolScreen} />
    <RootStack.Screen name="Subjects" getComponent={() => SubjectsScreen} />
    <RootStack.Screen name="Terms" getComponent={() => TermsScreen} />
    <RootStack.Screen name="Timetable" getComponent={() => TimetableScreen} />
    <RootStack.Screen name="ExamDetail" getComponent={() => ExamDetailScreen} />
    <RootStack.Screen
      name="AssignmentEditor"
      getComponent={() => AssignmentEditorScreen}
      getId={({ params }) => params?.assignmentId}
    />
  </>
)
