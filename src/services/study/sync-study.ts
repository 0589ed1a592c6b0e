import type { ServiceContext } from '@/services/dependencies'
import { findActiveStudySession } from '@/db/study/study-sessions'
import { advanceStudySession } from '@/domain/study/study-timer'
import { syncStudyNotifications } from './study-notifications'
import { updateActiveStudySession } from './study-sessions'

/** Completes a session whose time has run out, and otherwise keeps its notifications scheduled. */
export async function syncStudy(context: ServiceContext): Promise<void> {
  const session = await findActiveStudySession(context.database)
  if (session && advanceStudySession(session, context.clock.getNow()).state === 'done')
    await updateActiveStudySession(context, advanceStudySession)
  else
    await syncStudyNotifications(context)
}
