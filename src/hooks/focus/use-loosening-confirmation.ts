import type { AppGroup } from '@/domain/focus/app-group'
import { useTranslation } from 'react-i18next'
import { isChallengeEndedByEdit } from '@/domain/focus/challenge'
import { useChallengeQuery } from '@/hooks/queries/focus'
import { useTodayDate } from '@/hooks/use-clock'
import { useDialogs } from '@/hooks/use-dialogs'
import { resolveQueryData } from '@/lib/query-client'

/** Returns a function that resolves with true when an edit may be saved. It asks first when that would end the challenge. */
export function useLooseningConfirmation(groupId: string) {
  const { t } = useTranslation('focus')
  const { requestConfirmation } = useDialogs()
  const challengeQuery = useChallengeQuery()
  const todayDate = useTodayDate()

  return async ({ restriction }: Pick<AppGroup, 'restriction'>) => {
    const challenge = await resolveQueryData(challengeQuery)
    if (challenge === undefined)
      return false
    if (!isChallengeEndedByEdit(challenge, { id: groupId, restriction }, todayDate))
      return true
    return requestConfirmation({
      title: t('challenge.loosenTitle'),
      message: t('challenge.loosenMessage'),
      confirmLabel: t('challenge.loosenConfirm'),
      isDestructive: true,
    })
  }
}
