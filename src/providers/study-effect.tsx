import { useEffect } from 'react'
import { computeStudyEndAt } from '@/domain/study/study-timer'
import { useActiveStudySessionQuery } from '@/hooks/queries/study'
import { useClockValue } from '@/hooks/use-clock'
import { useServices } from '@/hooks/use-services'
import { showErrorToast } from '@/lib/toast'
import { syncStudy } from '@/services/study/sync-study'

/** Completes the study session when its time runs out while the app is open. */
export function StudyEffect() {
  const context = useServices()
  const { data: session } = useActiveStudySessionQuery()
  const hasExpired = useClockValue(now => session?.state === 'running' && now >= computeStudyEndAt(session))

  useEffect(() => {
    if (hasExpired)
      syncStudy(context).catch(showErrorToast)
  }, [context, hasExpired])

  return null
}
