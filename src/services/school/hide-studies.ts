import type { ServiceContext } from '@/services/dependencies'
import { findActiveStudySession } from '@/db/study/study-sessions'
import { runStudyCommand } from '@/services/study/study-sessions'

/** Hiding ends an active study session and cancels school reminders. It deletes nothing. */
export async function setStudiesHidden(context: ServiceContext, isStudiesHidden: boolean) {
  if (isStudiesHidden && await findActiveStudySession(context.database))
    await runStudyCommand(context, 'cancel')
  context.settingsStore.setState({ isStudiesHidden })
}
