import type { ServiceContext } from '@/services/dependencies'
import { findActiveStudySession } from '@/db/study/study-sessions'
import { isStudySessionActive } from '@/domain/study/study-session'
import { advanceStudySession } from '@/domain/study/study-timer'
import { syncStudyNotifications } from './study-notifications'
import { updateActiveStudySession } from './study-sessions'

/** Ends a session whose time has run out, and otherwise keeps its notifications scheduled. */
export async function syncStudy(context: ServiceContext): Promise<void> {
  const session = await findActiveStudySession(context.database)
  if (session && !isStudySessionActive(advanceStudySession(session, context.clock.getNow())))
    await updateActiveStudySession(context, advanceStudySession)
  else
    await syncStudyNotifications(context)
}
